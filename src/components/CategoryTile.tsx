import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { categoryIcons, categoryPastels, type Category } from '../theme/categories';
import { pastels } from '../theme/pastels';
import { useColorSchemeName } from '../theme/useTheme';
import { tileSizes, type TileSize } from './tileSizes';

interface CategoryTileProps {
  category: Category;
  size?: TileSize;
}

export function CategoryTile({ category, size = 'medium' }: CategoryTileProps): ReactElement {
  const pastel = pastels[useColorSchemeName()][categoryPastels[category]];
  const Glyph = categoryIcons[category];
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center', tileSizes[size].className)}
      style={{ backgroundColor: pastel.background }}
    >
      <Glyph size={tileSizes[size].iconSize} color={pastel.foreground} />
    </View>
  );
}
