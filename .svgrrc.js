// SVGO shortens ids to "a", "b" and so on, which would collide between icons on one screen.
module.exports = {
  svgoConfig: {
    plugins: [
      {
        name: 'preset-default',
        params: { overrides: { removeViewBox: false } },
      },
      'prefixIds',
    ],
  },
};
