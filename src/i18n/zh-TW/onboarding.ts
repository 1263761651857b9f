import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  tagline: '上山、出海、接小孩，都先看一眼天氣。',
  chooseManually: '自己選擇鄉鎮市區',
  notNow: '以後再說',
  location: {
    title: '看所在地的天氣',
    text: '用你的位置找出最近的測站、學校和醫療院所。',
  },
  privacy: {
    title: '不用帳號，也不追蹤',
    text: '伺服器只會收到約 1 公里精度的位置，你儲存的資料都留在手機裡。',
  },
  notifications: {
    title: '警特報通知',
    tagline: '豪大雨、颱風、地震，主動提醒你。',
  },
  places: {
    title: '只通知你在意的地方',
    text: '警特報涵蓋你儲存的學校、漁點或行程時，通知你一次。',
  },
  kinds: {
    title: '種類由你決定',
    text: '隨時可以在設定中關閉，App 裡仍然看得到警特報。',
  },
};
