export const shadows = {
  card: '0 4px 14px rgba(11, 22, 38, 0.16)',
  floating: '0 6px 16px rgba(11, 22, 38, 0.32)',
};
