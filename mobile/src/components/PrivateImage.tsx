import { Image, type ImageProps } from "expo-image";
import { useMemo, type ReactNode } from "react";
import { useAccount } from "../hooks/useMe";
import { appParts } from "../parts";

interface Props extends Omit<ImageProps, "source"> {
  photoUrl: string;
  /** Empty for a picture that only repeats the text beside it. */
  label: string;
}

/** A photo from the server, which hands it only to those who may see it. */
export function PrivateImage({ photoUrl, label, ...rest }: Props): ReactNode {
  const { token } = useAccount();
  const source = useMemo(
    () => ({ uri: appParts().serverUrl + photoUrl, headers: { Authorization: `Bearer ${token}` } }),
    [photoUrl, token],
  );
  return <Image source={source} recyclingKey={photoUrl} accessibilityLabel={label} {...rest} />;
}
