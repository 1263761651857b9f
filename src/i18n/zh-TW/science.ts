import type { science as english } from '../en/science';

export const science: typeof english = {
  subtitle: '和孩子一起讀的科學故事',
  education: {
    title: '疾病衛教',
    subtitle: '認識天氣如何影響健康',
  },
  categories: {
    all: '全部',
    astronomy: '天文',
    meteorology: '氣象',
    earthquake: '地震',
    marine: '海洋',
    disaster: '防災',
    health: '健康',
  },
  readingTime: '{{minutes}} 分鐘',
  offline: '目前離線，開啟過的文章仍可閱讀。',
  empty: {
    title: '這裡還沒有文章',
    message: '新文章發布後，就會出現在這裡。',
  },
  suggestions: '延伸閱讀',
  medicalNotice:
    '本文為一般衛教資訊，不能取代診斷。身體不適請就醫，緊急狀況請撥 119。',
  shareCredit: '選自晴嶼科普',
  content: {
    sources: '參考資料',
    storedCopy: '目前離線，顯示的是存在手機裡的內容。',
    imageUnavailable: '圖片無法載入',
    removed: {
      title: '內容已下架',
      message: '編輯已經移除這個頁面。',
      action: '看看其他內容',
    },
  },
};
