/** The points of each subpath of a path that consists of M and L commands. */
export function parseSubpaths(path: string) {
  return path
    .split('M')
    .slice(1)
    .map(subpath =>
      [...subpath.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({
        x: Number(x),
        y: Number(y),
      })),
    );
}

export function computePathHeight(path: string) {
  const yValues = parseSubpaths(path)
    .flat()
    .map(({ y }) => y);
  return Math.max(...yValues) - Math.min(...yValues);
}
