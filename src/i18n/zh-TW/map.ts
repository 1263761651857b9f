import type { map as english } from '../en/map';

export const map: typeof english = {
  cluster_one: '{{count}} 個地點',
  cluster_other: '{{count}} 個地點',
  userPosition: '你的位置',
  pickedPosition: '選定的位置',
  pickHint: '點一下地圖來標記位置',
  unavailable: '這支手機無法顯示地圖。',
};
