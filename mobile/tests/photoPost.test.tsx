import "./support/phoneFormData";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { forgetAccount } from "../src/offline/forgetAccount";
import { keepQueuedPhoto, locateQueuedPhoto, wipeQueuedPhotos } from "../src/offline/queuedPhotos";
import { shrinkPhoto } from "../src/utils/shrinkPhoto";
import { NORA, openApp, press } from "./support/app";

// expo-file-system brings an in-memory disk of its own. These two follow their Swift and Kotlin modules: each
// writes a new file to the cache folder, and an object that was released cannot be used again.
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: { manipulate: jest.fn() },
}));

function cacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(JSON.stringify(content));
  return file.uri;
}

const contentOf = (uri) => JSON.parse(new File(uri).textSync());

function pickedAsset(width, height, mimeType = "image/heic") {
  return { uri: cacheFile("picked", { width, height }), width, height, mimeType };
}

function nativeObject(methods) {
  const { proxy, revoke } = Proxy.revocable({ ...methods, release: () => revoke() }, {});
  return proxy;
}

beforeEach(() => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [pickedAsset(3024, 4032)] });
  jest.mocked(ImageManipulator.manipulate).mockImplementation((uri) => {
    let size = contentOf(uri);
    const ratio = size.width / size.height;
    const saveAsync = async ({ format }) => ({ uri: cacheFile(`shrunk.${format}`, { ...size, format }), ...size });
    return nativeObject({
      resize: ({ width, height }) => (size = { width: width ?? height * ratio, height: height ?? width / ratio }),
      renderAsync: async () => nativeObject({ saveAsync }),
    });
  });
});

const eventually = (check) => waitFor(check, { timeout: 15_000 });
const PHOTO_URL = "/api/photos/photo-1";
const refusal = (status, code) => ({ status, error: { code, message: `Refused with ${code}` } });

/** Writes a post with a photo; `uploads` gathers each uploaded form part with the content of its file. */
async function sharePhoto(answerPost) {
  const uploads = [];
  const { sent } = await openApp({
    link: "lullakin://new-post",
    answers: {
      "GET /groups/group-1/posts": { posts: [], nextCursor: null },
      "POST /groups/group-1/posts": answerPost,
      "POST /photos": ({ body }) => {
        uploads.push(...body.getParts().map((part) => ({ ...part, content: contentOf(part.uri) })));
        return { photoUrl: PHOTO_URL };
      },
    },
  });
  await press("Add a photo");
  await act(async () => fireEvent.changeText(screen.getByLabelText("What would you like to share?"), "First steps"));
  await press("Share post");
  const posted = () => sent.filter(({ call }) => call === "POST /groups/group-1/posts").map(({ body }) => body);
  await eventually(() => expect(posted()).toHaveLength(1));
  return { uploads, posted };
}

it.each([
  [4000, 2000, "image/jpeg", { width: 1600, height: 800, format: "jpeg" }],
  [3024, 4032, "image/heic", { width: 1200, height: 1600, format: "jpeg" }],
  [800, 600, "image/png", { width: 800, height: 600, format: "png" }],
])("shrinks %i × %i of %s to %j", async (width, height, mimeType, expected) => {
  expect(contentOf((await shrinkPhoto(pickedAsset(width, height, mimeType), 1600)).uri)).toEqual(expected);
});

describe("a photo post on a phone", () => {
  it("waits in the documents folder, goes out under one clientId and leaves no file behind", async () => {
    const answerPost = jest.fn().mockReturnValueOnce(refusal(400, "PHOTO_UNAVAILABLE")).mockReturnValue({ post: {} });
    const { uploads, posted } = await sharePhoto(answerPost);
    expect(uploads).toMatchObject([
      {
        uri: expect.stringContaining(Paths.document.uri),
        // The server skips a part without a file name, and Android refuses one without a type.
        headers: {
          "content-disposition": 'form-data; name="photo"; filename="photo"',
          "content-type": expect.any(String),
        },
        content: { width: 1200, height: 1600, format: "jpeg" },
      },
    ]);
    expect(["picked", "shrunk.jpeg"].filter((name) => new File(Paths.cache, name).exists)).toEqual([]);

    await press("Retry");
    await eventually(() => expect(new File(uploads[0].uri).exists).toBe(false));
    const [first, second] = posted();
    expect(first).toEqual({ body: "First steps", photoUrl: PHOTO_URL, clientId: expect.any(String) });
    expect(second).toEqual(first);
  });

  it("counts as delivered when its first copy has been deleted", async () => {
    const { uploads } = await sharePhoto(refusal(410, "POST_DELETED"));
    await eventually(() => expect(new File(uploads[0].uri).exists).toBe(false));
    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  });

  it("keeps its text and says so when the device has lost the photo", async () => {
    const { posted } = await sharePhoto(refusal(400, "PHOTO_UNAVAILABLE"));
    await wipeQueuedPhotos(NORA.id);
    await press("Retry");
    await eventually(() => expect(screen.getByText(/Its photo is no longer on this device/)).toBeVisible());
    expect(screen.getByText("First steps")).toBeVisible();
    expect(posted()).toHaveLength(1);
  });

  it("is wiped at sign-out, while another account's stays", async () => {
    const uri = cacheFile("shrunk.jpeg", {});
    const [noras, sams] = [await keepQueuedPhoto(NORA.id, uri), await keepQueuedPhoto("user-sam", uri)];
    await forgetAccount(NORA.id);
    expect(await locateQueuedPhoto(NORA.id, noras)).toBeNull();
    expect(await locateQueuedPhoto("user-sam", sams)).toContain(sams);
  });
});
