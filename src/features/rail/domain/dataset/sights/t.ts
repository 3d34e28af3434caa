export const SIGHTS_T = {
  tabata: {
    kind: 'temple',
    nameJa: '東覚寺',
    nameEn: 'Togakuji Temple',
    storyJa:
      '石の仁王さまが、赤い紙でびっしり覆われています。自分の具合の悪いところと同じ場所に貼り、治ったらわらじを納める習わしです。',
    storyEn:
      'People stick red paper on the stone Nio guardians wherever they themselves hurt, until the statues are covered. Those who get well come back with straw sandals.',
  },
  tachikawa: {
    kind: 'street',
    nameJa: 'ファーレ立川',
    nameEn: 'Faret Tachikawa',
    storyJa:
      '36か国の作家による109点のアートが、街のあちこちに。ベンチや街灯、換気塔を兼ねた作品もあります。',
    storyEn:
      'That bench, street lamp or ventilation tower may be a work of art. There are 109 pieces scattered over these blocks, by artists from 36 countries.',
  },
  takadanobaba: {
    kind: 'monument',
    nameJa: '手塚治虫壁画',
    nameEn: 'Tezuka Osamu Murals',
    storyJa:
      '鉄腕アトムは、2003年4月に高田馬場で生まれたという設定です。ガード下の壁には、手塚漫画のキャラクターがずらりと並びます。',
    storyEn:
      'In the story, Astro Boy is born in Takadanobaba in April 2003. Here Tezuka’s manga characters crowd the walls beneath the railway.',
  },
  'takanawa-gateway': {
    kind: 'temple',
    nameJa: '泉岳寺',
    nameEn: 'Sengakuji Temple',
    storyJa:
      '四十七士の墓で知られるお寺です。1641年の火事のあと、この地への移転を助けた五つの大名家には、義士の主家・浅野家も名を連ねていました。',
    storyEn:
      'The 47 ronin are buried here. When the temple moved to this site after a fire in 1641, their own house of Asano was one of five that helped.',
  },
  takao: {
    kind: 'garden',
    nameJa: '多摩森林科学園',
    nameEn: 'Tama Forest Science Garden',
    storyJa:
      '日本の名高い桜の遺伝子を守る、研究のための森です。江戸時代の品種や、天然記念物の桜のクローンが保存されています。',
    storyEn:
      'Japan’s celebrated cherry trees live on in this research forest. It safeguards their genes, with varieties from Edo times and clones of natural monuments.',
  },
  takebashi: {
    kind: 'building',
    nameJa: '平川門',
    nameEn: 'Hirakawa Gate',
    storyJa:
      '大奥の女性たちが出入りした門です。橋の欄干を飾る擬宝珠は、かつての二重橋からのお下がりです。',
    storyEn:
      'This was the way in and out for the women of the shogun’s inner palace. The ornamental caps on the bridge posts were passed down from the old Nijubashi Bridge.',
  },
  tamachi: {
    kind: 'park',
    nameJa: '本芝公園',
    nameEn: 'Honshiba Park',
    storyJa:
      '線路ぎわのこの公園も、江戸時代には魚が水揚げされる浜辺でした。古典落語「芝浜」の舞台です。',
    storyEn:
      'In Edo times this park beside the tracks was the seashore, and fish were brought in here. The classic rakugo tale Shibahama is set on that shore.',
  },
  'tameike-sanno': {
    kind: 'shrine',
    nameJa: '日枝神社',
    nameEn: 'Hie Shrine',
    storyJa:
      '狛犬の代わりに夫婦の猿が迎えてくれ、母猿は赤ちゃんを抱いています。「まさる」という呼び名は、「魔が去る」に通じます。',
    storyEn:
      'Instead of lion-dogs, a pair of monkeys keeps watch here, the mother with a baby in her arms. They are called masaru, which also sounds like “evil departs”.',
  },
  tatsumi: {
    kind: 'park',
    nameJa: '辰巳の森海浜公園',
    nameEn: 'Tatsumi-no-Mori Seaside Park',
    storyJa:
      '「辰巳」は、十二支で南東を表す言葉。皇居から見てその方角にあたるため、この地名がつきました。',
    storyEn:
      'Seen from the Imperial Palace, this district lies to the south-east. In the zodiac that direction is tatsumi, the dragon and the snake.',
  },
  tawaramachi: {
    kind: 'temple',
    nameJa: '本法寺（はなし塚）',
    nameEn: 'Honpo-ji Temple (Story Mound)',
    storyJa:
      '1941年、落語家たちは戦時にふさわしくないとされた53の噺の台本をここに葬りました。1946年には塚の前に集まり、噺を復活させています。',
    storyEn:
      'Rakugo storytellers buried the scripts of 53 tales here in 1941, as unsuitable for wartime. In 1946 they met at the mound again to bring the tales back to life.',
  },
  todaimae: {
    kind: 'monument',
    nameJa: '上野英三郎博士とハチ公像',
    nameEn: 'Statue of Hachiko and Professor Ueno',
    storyJa:
      'ハチはここで、飼い主だった東大の上野博士にようやく会えました。再会の像が披露されたのは、ハチの没後80年の命日です。',
    storyEn:
      'Eighty years to the day after Hachiko died, this statue gave him his reunion. In bronze, he at last greets his master, who taught at the University of Tokyo.',
  },
  tokyo: {
    kind: 'building',
    nameJa: '東京駅丸の内駅舎',
    nameEn: 'Tokyo Station Marunouchi Building',
    storyJa:
      'ドームを飾る干支は、八つだけ。残りの四つは、同じ建築家が手がけた佐賀・武雄温泉の門で見つかりました。',
    storyEn:
      'Four of the zodiac animals are missing from the domes. They turned up far away in Saga, in a hot-spring gate at Takeo by the same architect.',
  },
  toranomon: {
    kind: 'shrine',
    nameJa: '虎ノ門金刀比羅宮',
    nameEn: 'Toranomon Kotohiragu Shrine',
    storyJa:
      'もとは大名家の神社で、江戸の町人がお参りできたのは毎月10日だけでした。今は、参道が高層ビルの下を通っています。',
    storyEn:
      'When this was a lord’s private shrine, Edo’s townspeople were let in only on the tenth of the month. Today the way in passes under a high-rise.',
  },
  'toranomon-hills': {
    kind: 'shrine',
    nameJa: '愛宕神社',
    nameEn: 'Atago Shrine',
    storyJa:
      '急な86段は、その名も「出世の石段」。馬で駆け上がって将軍のために梅を手折り、名を上げた武士がいたと伝わります。',
    storyEn:
      'The 86 Steps of Success are steep enough on foot. In legend, a samurai made his name by taking them on horseback to pick plum blossom for the shogun.',
  },
  toyocho: {
    kind: 'park',
    nameJa: '横十間川親水公園',
    nameEn: 'Yokojikkengawa Water Park',
    storyJa:
      '江戸城から見て横に流れ、幅が十間（18メートル）あったので「横十間川」。江戸時代の運河が、公園に生まれ変わりました。',
    storyEn:
      'This park was a canal in Edo times. Seen from Edo Castle it ran sideways, or yoko, and it was ten ken (18 metres) wide, which is just what its name says.',
  },
  toyoda: {
    kind: 'park',
    nameJa: '黒川清流公園',
    nameEn: 'Kurokawa Seiryu Park',
    storyJa:
      '林の斜面のふもとから、わさびが育つほど冷たく澄んだ水が湧いています。わさび田の世話をしているのは、地元のグループです。',
    storyEn:
      'The spring water below this wooded slope is so clean and cold that wasabi grows in it. A local group looks after the patch.',
  },
  toyosu: {
    kind: 'water',
    nameJa: '豊洲の造船ドック跡',
    nameEn: 'Old Toyosu Shipyard Dock',
    storyJa:
      'ショッピングモールが囲んでいるのは、IHIの造船ドックの跡です。半分は埋め立てられ、残りは客船の船着き場になりました。',
    storyEn:
      'IHI once built ships in the dock that this shopping centre wraps around. Half of it was filled in, and the other half became a landing for passenger boats.',
  },
  tsukiji: {
    kind: 'temple',
    nameJa: '築地本願寺',
    nameEn: 'Tsukiji Hongwanji Temple',
    storyJa:
      '明暦の大火のあと、幕府から与えられた敷地は海の上でした。佃島の門徒が埋め立てて地を築いたことが、「築地」の名の由来です。',
    storyEn:
      'The plot that the shogunate gave this temple after the fire of 1657 was in the sea. Believers from Tsukudajima filled it in, and Tsukiji means “built land”.',
  },
  tsukishima: {
    kind: 'bridge',
    nameJa: '佃小橋',
    nameEn: 'Tsukuda Kobashi Bridge',
    storyJa:
      '橋の下の堀の底には、祭りの大のぼりの柱が、腐らないように埋められています。3年に一度、潮の引いたときに掘り出されます。',
    storyEn:
      'Giant poles for festival banners are buried in the canal bed here, so that they won’t rot. Every three years they are dug up at low tide.',
  },
  tsurumi: {
    kind: 'temple',
    nameJa: '總持寺',
    nameEn: 'Sojiji Temple',
    storyJa:
      '曹洞宗の大本山で、1321年から長く能登にありました。1898年の火災を経て、1911年にはるばるこの地へ移ってきました。',
    storyEn:
      'From 1321, this head temple of Soto Zen stood far away in Noto. A fire struck in 1898, and in 1911 it made a new home here.',
  },
} as const;
