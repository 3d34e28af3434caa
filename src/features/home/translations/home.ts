export const en = {
  completeLines: 'Lines',
  linesTitle: 'Lines',
  pickHint: 'Start with the Yamanote Line. One station a day is fine.',
  lineProgress: '{{line}}, {{walked}} of {{total}} stations, {{percent}}%',
  diagramLabel:
    'Diagram of the 12 lines: {{walked}} of {{total}} stations walked',
};

export const ja: typeof en = {
  completeLines: '完歩',
  linesTitle: '路線',
  pickHint: 'まずは山手線から。1日ひと駅でも大丈夫です。',
  lineProgress: '{{line}}、{{total}}駅中{{walked}}駅、{{percent}}%',
  diagramLabel: '12路線の路線図。{{total}}駅のうち{{walked}}駅を歩きました',
};
