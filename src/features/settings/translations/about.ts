export const en = {
  version: 'Version {{version}}',
  independence:
    'Hitoeki is an independent app. It is not affiliated with or endorsed by JR East, Tokyo Metro or any other railway operator.',
  dataTitle: 'Station data',
  dataCreditJa:
    '「国土数値情報（鉄道データ）」（国土交通省）(https://nlftp.mlit.go.jp/ksj/) を加工して作成',
  dataCreditEn:
    'Station positions adapted from National Land Numerical Information (Railway Data), MLIT Japan, CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/).',
  sightsTitle: 'Sights and stories',
  sightsNote:
    'The stories were written by an AI model from public sources, and may contain mistakes. Places change, move and close, so check before you make a special trip.',
  licensesTitle: 'Licences',
};

export const ja: typeof en = {
  version: 'バージョン {{version}}',
  independence:
    'ひと駅は非公式のアプリです。\nJR東日本、東京メトロその他の鉄道事業者とは関係がなく、承認も受けていません。',
  dataTitle: '駅のデータ',
  dataCreditJa: en.dataCreditJa,
  dataCreditEn: en.dataCreditEn,
  sightsTitle: '見どころの紹介',
  sightsNote:
    '紹介文は、公開されている情報をもとにAIが書いたもので、誤りを含むことがあります。街は変わり、移転や閉鎖もあります。お目当ての場所は、お出かけ前にご確認ください。',
  licensesTitle: 'ライセンス',
};
