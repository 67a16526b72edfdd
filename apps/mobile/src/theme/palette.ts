/** Colours that are the same in light and dark. */
export const palette = {
  navy: '#143A66',
  deepNavy: '#0F2846',
  ink: '#0B1626',
  amber: '#F2A33A',
  green: '#2FB56B',
  white: '#FFFFFF',
  black: '#000000',
  paleBlue: '#C9D6E8',
  translucentWhite: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(11, 22, 38, 0.66)',
};
