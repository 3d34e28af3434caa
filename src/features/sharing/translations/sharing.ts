export const en = {
  share: 'Share',
  title: 'Share your walk',
  shareImage: 'Share image',
  certificate: 'Certificate of completion',
  record: 'Walking record',
};

export const ja: typeof en = {
  share: '共有',
  title: '記録を共有',
  shareImage: '画像を共有',
  certificate: '完歩証',
  record: 'ウォーキング記録',
};
