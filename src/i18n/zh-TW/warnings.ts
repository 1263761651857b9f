import type { warnings as english } from '../en/warnings';

export const warnings: typeof english = {
  title: '警特報',
  kinds: {
    heavy_rain: '豪大雨',
    typhoon: '颱風',
    earthquake: '地震',
    heat: '高溫',
    cold: '低溫',
    marine: '海象',
    strong_wind: '強風',
  },
  severities: { advisory: '注意', warning: '警戒' },
  accessibleTitle: '{{severity}}：{{title}}',
  listSeparator: '、',
  truncatedList: '{{list}}等 {{total}} 處',
  partOfCounty: '{{county}} {{townships}}',
  moreCount: '另有 {{remainder}} 則',
  period: {
    until: '至{{end}}',
    upcoming: '{{start}} 至{{end}}',
    occurred: '{{start}} 發生',
  },
  check: {
    checking: '正在確認警特報…',
    checked: '{{time}} 已確認',
    lastChecked: '上次確認：{{time}}',
    failed: '目前無法確認警特報',
    incomplete: '部分警特報無法確認',
    missingKinds: '未取得最新資料：{{kinds}}',
    failedMessage: '現在可能有警特報生效中。請再試一次，或查看 cwa.gov.tw。',
  },
  none: {
    here: '這裡目前沒有警特報',
    elsewhere: '其他地區 {{total}} 則',
    title: '全臺目前沒有警特報',
    message: '加入學校、漁點或行程，警特報涵蓋這些地點時，晴嶼就會通知你。',
  },
  sections: {
    savedPlaces: '你關注的地點',
    elsewhere: '其他地區',
    nationwide: '全臺各地',
  },
  detail: {
    inForce: '生效中',
    upcoming: '即將生效',
    report: '地震報告',
    issued: '發布時間',
    starts: '開始時間',
    occurred: '發生時間',
    expires: '有效至',
    affects: '影響範圍包含{{places}}',
    advice: '該怎麼做',
    area: '影響地區',
    wholeCounty: '全區',
    text: '氣象署說明',
    textLanguage: '原文',
    earthquakeNote:
      '這是地震發生後的報告，並非強震即時警報。震度為該縣市測得的最大震度。',
    source: '資料來源：交通部中央氣象署',
  },
  ended: {
    title: '這則警特報已結束',
    message: '有效時間已過，或氣象署已解除。',
    action: '查看目前的警特報',
  },
  unconfirmed: {
    title: '這則警特報可能已結束',
    message: '氣象署也可能已延長時間，確認之前請保持警覺。',
  },
  advice: {
    heavy_rain: {
      first: '遠離溪流、邊坡與地下道。',
      second: '不要涉水，也不要開車或騎車通過淹水路段。',
      third: '外出請多預留交通時間，聽到雷聲就進入室內。',
    },
    typhoon: {
      first: '留在室內並遠離窗戶，不要前往海邊與山區。',
      second: '收好陽台物品，手機充飽電，備妥飲水與手電筒。',
      third: '留意停班停課消息，接獲撤離通知請立即配合。',
    },
    earthquake: {
      first: '慎防餘震：趴下、掩護、穩住。',
      second:
        '聞到瓦斯味不要點火、不要碰電器開關，儘速到屋外；房屋受損請走樓梯離開，不搭電梯。',
      third: '避免行經山區道路；在海邊遇到搖得很大或很久的地震，請往高處移動。',
    },
    heat: {
      first: '多喝水，中午前後避免戶外運動。',
      second: '留意孩童與長輩的狀況，不要把任何人留在車內。',
      third: '出現頭暈、噁心請立刻降溫並就醫；意識不清或昏倒請撥 119。',
    },
    cold: {
      first: '採洋蔥式穿法，注意頭頸與手腳保暖。',
      second: '使用瓦斯熱水器時務必開窗通風。',
      third: '關心長輩與心血管疾病患者，農作物與魚塭請做好防寒。',
    },
    marine: {
      first: '遠離礁岩、防波堤與沙灘。',
      second: '船隻避免出港，並加強固定纜繩、箱網與水門。',
      third: '發現有人落海請撥 118，不要貿然下水救人。',
    },
    strong_wind: {
      first: '遠離路樹、招牌、鷹架與掉落的電線。',
      second: '固定或收好容易被吹落的物品。',
      third: '行經橋梁與濱海道路請減速，出發前確認船班與航班。',
    },
  },
};
