import type { PhotoSize, Post } from "@lullakin/contract";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon";
import { PrivateImage } from "../../components/PrivateImage";
import { Words } from "../../components/Words";
import { useQueuedPhotoUri } from "../../hooks/usePosts";
import type { QueuedPhoto } from "../../offline/outbox/kinds/post";
import { corner, space } from "../../theme/scales";
import { useLook } from "../../theme/useLook";

/** The narrowest shape, as width over height, that a photo takes in each place. Lists crop; "whole" never does. */
const NARROWEST = { glance: 16 / 9, feed: 4 / 5, whole: 9 / 20 };
const WIDEST = 3;

export type PhotoShape = keyof typeof NARROWEST;

function Frame({ size, shape, children }: { size: PhotoSize; shape: PhotoShape; children: ReactNode }): ReactNode {
  const { colors } = useLook();
  const aspectRatio = Math.min(WIDEST, Math.max(NARROWEST[shape], size.width / size.height));
  return <View style={[styles.frame, { aspectRatio, backgroundColor: colors.well }]}>{children}</View>;
}

export function PostPhoto({ post, shape }: { post: Post; shape: PhotoShape }): ReactNode {
  const { t } = useTranslation("oss");
  if (!post.photoUrl || !post.photoSize) return null;
  return (
    <Frame size={post.photoSize} shape={shape}>
      <PrivateImage
        photoUrl={post.photoUrl}
        label={t("photo.by", { name: post.author.displayName })}
        contentFit={shape === "whole" ? "contain" : "cover"}
        style={StyleSheet.absoluteFill}
        whenMissing={
          <>
            <Icon name="image-outline" size={28} />
            <Words size="caption" color="soft" centered>
              {t("photo.failed")}
            </Words>
          </>
        }
      />
    </Frame>
  );
}

/** A photo that is still on this device, as the feed will show it. */
export function DraftPhoto({ uri, size }: { uri: string | null; size: PhotoSize }): ReactNode {
  const { t } = useTranslation("oss");
  return (
    <Frame size={size} shape="feed">
      <Image source={uri} accessible accessibilityLabel={t("photo.yours")} style={StyleSheet.absoluteFill} />
    </Frame>
  );
}

/** The photo of a post in the outbox. */
export function UnsentPhoto({ photo }: { photo: QueuedPhoto }): ReactNode {
  return <DraftPhoto uri={useQueuedPhotoUri(photo.name)} size={photo} />;
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    gap: space.xs,
    borderRadius: corner.md,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
});
