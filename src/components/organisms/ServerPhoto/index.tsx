import type { ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { Image } from 'expo-image';

import { keys } from '@/data/keys';
import { useRead } from '@/hooks/useRead';

interface Props extends Pick<ImageProps, 'contentFit' | 'style'> {
  label: string;
  /** As the server gave it, such as a credential's `docUrl`. */
  path: string;
}

export function ServerPhoto({ label, path, ...image }: Props): ReactElement {
  const { data } = useRead(keys.lookup('photo', path), (http) => http.locate({ path }));
  return (
    <Image
      {...image}
      accessibilityLabel={label}
      // Never on disk, where it would outlast a sign-out.
      cachePolicy="memory"
      recyclingKey={path}
      source={data && { headers: data.headers, uri: data.url }}
    />
  );
}
