export const map = {
  cluster_one: '{{count}} place',
  cluster_other: '{{count}} places',
  userPosition: 'Your position',
  pickedPosition: 'Chosen position',
  pickHint: 'Tap to drop a pin',
  unavailable: "The map isn't available on this phone.",
};
