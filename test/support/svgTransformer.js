// Metro turns an SVG file into a component. Jest's transform does the same, without the drawing.
module.exports = {
  process: () => ({
    code: "module.exports = require('react-native-svg').Svg;",
  }),
};
