import { Image, type ImageProps } from "expo-image";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useAccount } from "../hooks/useMe";
import { appParts } from "../parts";
import { useConnection } from "../stores/connection";

const RETRY_DELAY_MS = 20_000;

interface Props extends Omit<ImageProps, "source" | "onError"> {
  photoUrl: string;
  /** Empty for a picture that only repeats the text beside it. */
  label: string;
  /** Drawn if the photo does not load. The download is retried on reconnection and after RETRY_DELAY_MS. */
  whenMissing?: ReactNode;
}

/** A photo from the server, which hands it only to those who may see it. */
export function PrivateImage({ photoUrl, label, whenMissing, ...rest }: Props): ReactNode {
  const { token } = useAccount();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const source = useMemo(
    () => ({ uri: appParts().serverUrl + photoUrl, headers: { Authorization: `Bearer ${token}` } }),
    [photoUrl, token],
  );
  useEffect(() => {
    if (!failedUrl) return;
    const retryDownload = (): void => setFailedUrl(null);
    // A weak connection can drop a download without the app ever going offline.
    const timer = setTimeout(retryDownload, RETRY_DELAY_MS);
    const unsubscribe = useConnection.subscribe(({ online }) => online && retryDownload());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [failedUrl]);

  if (failedUrl === photoUrl) return whenMissing;
  return (
    <Image
      source={source}
      cachePolicy="memory-disk"
      recyclingKey={photoUrl}
      accessible={label !== ""}
      accessibilityLabel={label}
      onError={() => setFailedUrl(photoUrl)}
      {...rest}
    />
  );
}
