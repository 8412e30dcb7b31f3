import type { ImageURISource } from 'react-native';
import type { AppIcon } from '@/constants/appIcons';

/** A page's icon is its favicon. */
export async function showAppIcon({ picture }: AppIcon): Promise<boolean> {
  const link =
    document.querySelector<HTMLLinkElement>('link[rel~="icon"]') ??
    document.head.appendChild(Object.assign(document.createElement('link'), { rel: 'icon' }));
  link.href = (picture as Required<ImageURISource>).uri;
  return true;
}
