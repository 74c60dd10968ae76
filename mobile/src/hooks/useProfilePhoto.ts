import type { User } from "@lullakin/contract";
import { postPhoto } from "../api/photos";
import { releasePhotoFile } from "../utils/photoFile";
import type { LocalPhoto } from "../utils/shrinkPhoto";
import { useAction, type Action } from "./useAction";
import { useChangeProfile } from "./useMe";

/** Uploads and saves a profile photo, or removes it when given null. */
export function useSaveProfilePhoto(): Action<LocalPhoto | null, User> {
  const change = useChangeProfile();
  return useAction(async (photo: LocalPhoto | null) => {
    const photoUrl = photo && (await postPhoto(photo.uri).finally(() => releasePhotoFile(photo.uri)));
    return change.mutateAsync({ photoUrl });
  }, []);
}
