import type { ImageSourcePropType } from 'react-native';

export interface AppIcon {
  id: number;
  /** Also its name in app.json, where all but the first are alternates. */
  name: string;
  picture: ImageSourcePropType;
}

export const APP_ICONS: readonly [AppIcon, ...AppIcon[]] = [
  { id: 1, name: 'Classic', picture: require('../assets/icons/classic-small.png') },
  { id: 2, name: 'Mint', picture: require('../assets/icons/mint-small.png') },
  { id: 3, name: 'Azure', picture: require('../assets/icons/azure-small.png') },
  { id: 4, name: 'Violet', picture: require('../assets/icons/violet-small.png') },
  { id: 5, name: 'Peach', picture: require('../assets/icons/peach-small.png') },
  { id: 6, name: 'Paper', picture: require('../assets/icons/paper-small.png') },
];
