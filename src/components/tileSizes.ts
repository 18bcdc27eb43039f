export const tileSizes = {
  small: { className: 'h-9 w-9 rounded-[10px]', iconSize: 18 },
  medium: { className: 'h-11 w-11 rounded-control', iconSize: 22 },
  grid: { className: 'h-14 w-14 rounded-card', iconSize: 26 },
  large: { className: 'h-[68px] w-[68px] rounded-[20px]', iconSize: 32 },
};

export type TileSize = keyof typeof tileSizes;
