import { Image, type ImageProps } from "expo-image";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useAccount } from "../hooks/useMe";
import { appParts } from "../parts";
import { useConnection } from "../stores/connection";

interface Props extends Omit<ImageProps, "source" | "onError"> {
  photoUrl: string;
  /** Empty for a picture that only repeats the text beside it. */
  label: string;
  /** Drawn if the photo does not load. It is tried again when the connection returns. */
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
  useEffect(() => useConnection.subscribe(({ online }) => online && setFailedUrl(null)), []);

  if (failedUrl === photoUrl) return whenMissing;
  return (
    <Image
      source={source}
      recyclingKey={photoUrl}
      accessible={label !== ""}
      accessibilityLabel={label}
      onError={() => setFailedUrl(photoUrl)}
      {...rest}
    />
  );
}
