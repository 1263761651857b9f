module.exports = {
  // Meteocons' dark blue raindrops vanish against a sky, so the component sets their colour.
  replaceAttrValues: { '#0A5AD4': 'currentColor' },
  svgoConfig: {
    plugins: [
      {
        name: 'preset-default',
        params: { overrides: { removeViewBox: false } },
      },
      // SVGO shortens ids to "a", "b" and so on, which would collide between symbols.
      'prefixIds',
    ],
  },
};
