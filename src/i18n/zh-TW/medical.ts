import type { medical as english } from '../en/medical';

export const medical: typeof english = {
  title: '醫療地圖',
  categories: {
    hospital: '醫院',
    clinic: '診所',
    dental: '牙醫',
    traditional: '中醫',
  },
  chooseDistrict: '選擇鄉鎮市區',
  changeDistrict: '更換地區，目前為{{place}}',
  nearYou: '我的附近',
  homeDistrict: '首頁的地點',
  count: '{{radius}} 內有 {{total}} 家',
  showAll: '查看全部',
  selected: '選取的院所',
  sharedAddress: '這個地址有 {{total}} 家',
  call: '打電話給{{name}}',
  noPhone: '未提供電話',
  emergency: '緊急狀況請撥 119',
  empty: '{{radius}} 內沒有院所',
  emptyText: '可以擴大範圍，或在上方多選幾種類別。',
  emptyAtLimitText: '可以換個地區，或在上方多選幾種類別。',
  widen: '擴大到 {{radius}}',
  noCategory: '尚未選擇類別',
  noCategoryText: '請在上方至少選擇一種類別。',
  source: '看診時間請先來電確認，距離為直線距離。資料來源：中央健康保險署。',
};
