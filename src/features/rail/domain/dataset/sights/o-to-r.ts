export const SIGHTS_O_TO_R = {
  ochanomizu: {
    kind: 'bridge',
    nameJa: '聖橋',
    nameEn: 'Hijiri Bridge',
    storyJa:
      '儒学の湯島聖堂と、正教会のニコライ堂。二つの聖堂を結ぶことから名づけられた、1927年生まれのアーチ橋です。',
    storyEn:
      'This arch of 1927 joins two sacred halls, the Confucian Yushima Seido and the Orthodox Nikolai Cathedral. That is how it became the Holy Bridge.',
  },
  ochiai: {
    kind: 'shrine',
    nameJa: '月見岡八幡神社',
    nameEn: 'Tsukimigaoka Hachiman Shrine',
    storyJa:
      'この近くの旧社地には、月の光を映す湧き井戸があったといいます。「月見岡」の名は、そこから来ているそうです。',
    storyEn:
      'The name means Moon-Viewing Hill. It is said to recall the moon shining in a spring-fed well at the shrine’s earlier home nearby.',
  },
  ofuna: {
    kind: 'temple',
    nameJa: '大船観音寺',
    nameEn: 'Ofuna Kannon Temple',
    storyJa:
      '高さ25メートルの観音さまは胸像で、山の中に体が埋まっているわけではありません。立像の計画は、斜面が崩れるおそれから見送られました。',
    storyEn:
      'This 25-metre Kannon is a bust, with no body hidden in the hill. A standing figure was planned, but it might have brought the slope down.',
  },
  ogikubo: {
    kind: 'temple',
    nameJa: '光明院',
    nameEn: 'Komyoin Temple',
    storyJa:
      '旅の僧の観音像がここで重くなって運べず、荻でお堂をつくって納めたといいます。これが「荻窪」の名の起こりだそうです。',
    storyEn:
      'Legend tells of a travelling monk whose Kannon statue became too heavy to carry. He sheltered it here in a hut of ogi grass, they say, and so Ogikubo got its name.',
  },
  oimachi: {
    kind: 'slope',
    nameJa: 'ゼームス坂',
    nameEn: 'Zemusu-zaka (James Slope)',
    storyJa:
      'もとは、とても急な坂でした。明治のころ、ここに住んだ英国人J・M・ゼームスが私財でゆるやかにし、その名が坂に残りました。',
    storyEn:
      'If this slope feels easy, thank J. M. James, a Briton who lived here in the Meiji era. It was very steep until he paid to have it made gentler.',
  },
  oji: {
    kind: 'shrine',
    nameJa: '王子稲荷神社',
    nameEn: 'Oji Inari Shrine',
    storyJa:
      '大みそかに関東の狐が装束を整えてお参りするという伝説は、広重も絵にしました。今は同じ夜に、狐のお面をつけた地元の人々が練り歩きます。',
    storyEn:
      'On New Year’s Eve, says a legend that Hiroshige pictured, the foxes of Kanto dress up and call here. Now local people parade on that night in fox masks.',
  },
  'oji-kamiya': {
    kind: 'park',
    nameJa: '神谷堀公園',
    nameEn: 'Kamiyabori Park',
    storyJa:
      '堀を埋め立ててできた公園です。神谷は昔「かにわ」と読み、このあたりの隅田川で蟹がとれたことに由来するといわれます。',
    storyEn:
      'A canal once ran where this park lies. Kamiya used to be read Kaniwa, which is said to mean “crab ground”, for the crabs caught on this part of the Sumida.',
  },
  okachimachi: {
    kind: 'street',
    nameJa: 'アメ横',
    nameEn: 'Ameyoko',
    storyJa:
      '始まりは戦後の闇市です。名前の「アメ」は、芋飴を売る店からとも、アメリカ軍の放出品からともいわれます。',
    storyEn:
      'The name may come from stalls of sweet-potato candy, called ame, or from American army surplus. Either way, it all started as a black market after the war.',
  },
  omiya: {
    kind: 'shrine',
    nameJa: '氷川参道 二の鳥居',
    nameEn: 'Hikawa Shrine Approach, Second Torii',
    storyJa:
      '台湾ひのきの大鳥居は、もとは明治神宮に立っていました。1966年に落雷で傷み、のちにここへ移されて朱色に塗られました。',
    storyEn:
      'This great torii of Taiwanese cypress began life at Meiji Shrine. Lightning damaged it in 1966, and it later came here and was given a coat of vermilion.',
  },
  omori: {
    kind: 'park',
    nameJa: '大森貝塚遺跡庭園',
    nameEn: 'Omori Shell Mounds Garden',
    storyJa:
      '1877年、アメリカの動物学者モースが、汽車の窓からこの貝塚を見つけました。「日本考古学発祥の地」と呼ばれています。',
    storyEn:
      'In 1877, the American zoologist Edward Morse looked out of a train and noticed this prehistoric shell heap. It is known as the birthplace of Japanese archaeology.',
  },
  'omote-sando': {
    kind: 'street',
    nameJa: '表参道',
    nameEn: 'Omotesando Avenue',
    storyJa:
      '明治神宮の参道としてつくられた通りです。冬至の朝には、道の延びる先から太陽が昇ります。',
    storyEn:
      'On the winter solstice, the sun rises in line with this avenue. It was built as the way to Meiji Shrine.',
  },
  osaki: {
    kind: 'shrine',
    nameJa: '居木神社',
    nameEn: 'Irugi Shrine',
    storyJa:
      '江戸時代、目黒川の氾濫を避けて高台へ移ったといわれます。この丘は、縄文時代の貝塚の跡でもあります。',
    storyEn:
      'This hill is the site of a shell mound from prehistoric Jomon times. Floods on the Meguro River are said to have driven the shrine up here in the Edo period.',
  },
  oshiage: {
    kind: 'building',
    nameJa: '東京スカイツリー',
    nameEn: 'Tokyo Skytree',
    storyJa:
      '高さ634メートルは、この地の昔の名「むさし」の語呂合わせです。足もとは三角形で、上へいくほど丸くなります。',
    storyEn:
      'The tower starts as a triangle and becomes a circle as it rises. Its height of 634 metres can be read mu-sa-shi, which is the old name of this region.',
  },
  otemachi: {
    kind: 'monument',
    nameJa: '将門塚',
    nameEn: 'Masakado’s Mound',
    storyJa:
      'オフィスビルに囲まれたこの塚は、10世紀の武将・平将門をまつっています。神田明神も、もとはこの場所にありました。',
    storyEn:
      'Office towers surround this memorial to Taira no Masakado, a warrior of the tenth century. Kanda Myojin Shrine first stood on this spot.',
  },
  otsuka: {
    kind: 'shrine',
    nameJa: '大塚天祖神社',
    nameEn: 'Otsuka Tenso Shrine',
    storyJa:
      '鳥居のそばの狛犬は、子どもに乳を飲ませています。境内の夫婦いちょうは、1945年の空襲で傷つきながらも、再び芽吹きました。',
    storyEn:
      'Look by the torii for a guardian lion-dog nursing its young. The husband-and-wife ginkgos were scarred in a 1945 air raid, but put out new shoots.',
  },
  roppongi: {
    kind: 'garden',
    nameJa: '毛利庭園',
    nameEn: 'Mohri Garden',
    storyJa:
      '2003年、この池に「宇宙メダカ」が放されました。1994年にスペースシャトル・コロンビアの中で生まれたメダカの子孫です。',
    storyEn:
      'Little “space medaka” were released into this pond in 2003. They came from a line of fish that hatched on the shuttle Columbia in 1994.',
  },
  'roppongi-itchome': {
    kind: 'museum',
    nameJa: '大倉集古館',
    nameEn: 'Okura Museum of Art',
    storyJa:
      '1917年創立の、現存する日本最古の私立美術館です。実業家の大倉喜八郎は、名品の海外流出を防ごうと収集を始めました。',
    storyEn:
      'The businessman Okura Kihachiro began collecting to keep treasures in Japan. The museum he founded in 1917 is the country’s oldest surviving private art museum.',
  },
} as const;
