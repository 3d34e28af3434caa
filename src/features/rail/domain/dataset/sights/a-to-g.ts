export const SIGHTS_A_TO_G = {
  akabane: {
    kind: 'temple',
    nameJa: '静勝寺（稲付城跡）',
    nameEn: 'Joshoji Temple (Inatsuke Castle Site)',
    storyJa:
      'お寺の建つ丘は、太田道灌が築いたとされる城の跡です。道灌の像は、月命日にあたる毎月26日に開帳されます。',
    storyEn:
      'This hilltop held a fort, thought to be the work of the warrior Ota Dokan. The 26th is his memorial day, and the temple shows his statue on that date every month.',
  },
  'akabane-iwabuchi': {
    kind: 'water',
    nameJa: '旧岩淵水門（赤水門）',
    nameEn: 'Old Iwabuchi Sluice Gate (Red Gate)',
    storyJa:
      '1924年にできたこの水門から東京湾までの荒川は、実は人工の川です。1910年の大洪水を受けて、約22キロにわたって掘られました。',
    storyEn:
      'After the great flood of 1910, people dug a river about 22 km long. It is the Arakawa that you see, all the way from this gate of 1924 down to Tokyo Bay.',
  },
  akasaka: {
    kind: 'shrine',
    nameJa: '赤坂氷川神社',
    nameEn: 'Akasaka Hikawa Shrine',
    storyJa:
      '倹約家で知られる将軍・吉宗が、1730年に建てた社殿です。組物は簡素で彫刻も少なく、将軍の寄進としては珍しいほど飾り気がありません。',
    storyEn:
      'With its simple brackets and sparing carving, this hall is unusually plain for a shogun’s gift. It was built in 1730 by Yoshimune, who was famous for his thrift.',
  },
  'akasaka-mitsuke': {
    kind: 'temple',
    nameJa: '豊川稲荷東京別院',
    nameEn: 'Toyokawa Inari Tokyo Betsuin',
    storyJa:
      '名前は「稲荷」で狐の像もずらりと並びますが、神社ではなく曹洞宗のお寺です。お寺を守る神さまは、白い狐に乗っています。',
    storyEn:
      'The name Inari and all those foxes suggest a shrine, but this is a Soto Zen temple. The deity who guards it rides on a white fox.',
  },
  akihabara: {
    kind: 'shrine',
    nameJa: '柳森神社',
    nameEn: 'Yanagimori Shrine',
    storyJa:
      '八百屋の娘から将軍の母になったと伝わる女性が、信仰していた狸をまつります。「たぬき」を「他を抜く」にかけて、出世を願う人が訪れます。',
    storyEn:
      'A shogun’s mother, reputedly born to a greengrocer, revered the tanuki (raccoon dog) honoured here. Its name puns on outdoing others, so people ask it for success.',
  },
  'aoyama-itchome': {
    kind: 'park',
    nameJa: '高橋是清翁記念公園',
    nameEn: 'Takahashi Korekiyo Memorial Park',
    storyJa:
      '「だるま」の愛称で知られた蔵相・高橋是清の庭の跡で、本人の像もあります。屋敷の一部は、小金井の博物館へ移されました。',
    storyEn:
      'The finance minister Takahashi Korekiyo, known as Daruma, has a statue here in what was his own garden. Part of his house has moved to a museum in Koganei.',
  },
  asagaya: {
    kind: 'shrine',
    nameJa: '阿佐ヶ谷神明宮',
    nameEn: 'Asagaya Shinmeigu Shrine',
    storyJa:
      'ご神体は石です。1190年代、お告げを受けた土地の豪族が、伊勢の宮川から持ち帰ったと伝えられています。',
    storyEn:
      'A stone is the sacred object here. In legend, a divine revelation led a local chieftain to bring it home from the Miyagawa River at Ise in the 1190s.',
  },
  asakusa: {
    kind: 'temple',
    nameJa: '浅草寺 雷門',
    nameEn: 'Senso-ji Kaminarimon Gate',
    storyJa:
      '1865年に焼失し、ようやく再建されたのは1960年のこと。寺の祈祷で関節の痛みが和らいだというパナソニックの創業者が、お礼に寄進しました。',
    storyEn:
      'Lost to fire in 1865, this gate was gone until 1960. Panasonic’s founder paid for it in gratitude, after the temple’s prayers reputedly eased his aching joints.',
  },
  awajicho: {
    kind: 'street',
    nameJa: '旧神田連雀町の町並み',
    nameEn: 'Old Kanda Renjakucho Quarter',
    storyJa:
      '空襲の火をまぬがれた一角です。昔ながらの建物で商いを続ける、老舗の料理店が集まっています。',
    storyEn:
      'The fires of the air raids passed these few streets by. Long-established restaurants still huddle together here in their old buildings.',
  },
  ayase: {
    kind: 'shrine',
    nameJa: '綾瀬稲荷神社',
    nameEn: 'Ayase Inari Shrine',
    storyJa:
      '座布団に座り、扇子と手ぬぐいまでそろえた、噺家のような狛犬がいます。奉納したのは、落語家の三遊亭円丈です。',
    storyEn:
      'Look for the lion-dogs seated on cushions, with a fan and hand towel as if to tell a rakugo tale. The storyteller Sanyutei Enjo gave them to the shrine.',
  },
  'azabu-juban': {
    kind: 'temple',
    nameJa: '麻布山善福寺',
    nameEn: 'Zenpuku-ji Temple',
    storyJa:
      '境内の大いちょうは、親鸞の杖が根づいたものと伝わります。1859年には、ハリスがここにアメリカ公使館を置きました。',
    storyEn:
      'The giant ginkgo grew from the priest Shinran’s walking staff, or so legend has it. In 1859, Townsend Harris opened the American legation here.',
  },
  'baraki-nakayama': {
    kind: 'temple',
    nameJa: '原木山妙行寺',
    nameEn: 'Barakisan Myogyo-ji Temple',
    storyJa:
      'この寺の日蓮の木像は、1762年に別の寺の炎の中から救い出されたと伝わります。以来、火よけの像として知られるようになったそうです。',
    storyEn:
      'By tradition, the wooden Nichiren here was rescued from a burning temple elsewhere in 1762, and so came to be known as a guardian against fire.',
  },
  'chikatetsu-akatsuka': {
    kind: 'monument',
    nameJa: '鎌倉古道の騎馬武者像',
    nameEn: 'Old Kamakura Road Horseman',
    storyJa:
      '地下鉄の出口わきの小さな騎馬武者は、実は道しるべ。台座が、南は鎌倉、北は早瀬へ続く古い道を示しています。',
    storyEn:
      'The little warrior on horseback by the subway exit is giving directions. His base marks an old road that ran south to Kamakura and north to Hayase.',
  },
  'chikatetsu-narimasu': {
    kind: 'monument',
    nameJa: '小治兵衛窪庚申尊',
    nameEn: 'Kojibee-kubo Koshin Stone',
    storyJa:
      '心を入れ替えた盗賊の小治兵衛が、丸木橋をきちんとした橋に架け替えたとか。街道のこのくぼ地の名は、その言い伝えにちなみます。',
    storyEn:
      'Legend tells of Kojibee, a robber who mended his ways and built a proper bridge where there had been only a log. This dip in the highway is said to bear his name.',
  },
  ebisu: {
    kind: 'building',
    nameJa: '恵比寿ガーデンプレイス',
    nameEn: 'Yebisu Garden Place',
    storyJa:
      'ここはヱビスビールの工場跡です。1901年にできた出荷用の駅にビールの名がつき、やがて街の名前にもなりました。',
    storyEn:
      'The beer came first, and this is where it was brewed. The station opened in 1901 to ship Yebisu and took its name, and then the district did the same.',
  },
  edogawabashi: {
    kind: 'park',
    nameJa: '江戸川公園',
    nameEn: 'Edogawa Park',
    storyJa:
      '千葉との境を流れる江戸川とは、関係がありません。このあたりの神田川が、1965年まで「江戸川」と呼ばれていたのです。',
    storyEn:
      'Until 1965, this part of the Kanda River was known as the Edogawa. The park’s name comes from that, and not from the Edo River on the Chiba border.',
  },
  gaiemmae: {
    kind: 'street',
    nameJa: '神宮外苑いちょう並木',
    nameEn: 'Jingu Gaien Ginkgo Avenue',
    storyJa:
      'いちょうは、ゆるい下り坂に背の順で植えられました。突き当たりの絵画館を実際より遠くに見せる、遠近法の仕掛けです。',
    storyEn:
      'The picture gallery at the end is closer than it looks. The ginkgos were planted in order of height down a gentle slope to fool the eye.',
  },
  ginza: {
    kind: 'building',
    nameJa: '銀座四丁目の時計塔（和光）',
    nameEn: 'Ginza Clock Tower (Wako)',
    storyJa:
      '1932年に建ち、空襲も生き延びた時計塔です。ところが1954年の初代『ゴジラ』では、鐘の音に怒ったゴジラに壊されてしまいます。',
    storyEn:
      'The air raids spared this clock tower of 1932, but Godzilla did not. In the original 1954 film, its bell annoys the monster and he smashes it.',
  },
  'ginza-itchome': {
    kind: 'building',
    nameJa: '奥野ビル',
    nameEn: 'Okuno Building',
    storyJa:
      '1932年に建った高級アパートに、今はギャラリーが集まっています。エレベーターの扉は、昔のまま手で開けます。',
    storyEn:
      'You still open the lift doors by hand in this building. Its rooms were luxury flats in 1932, and art galleries have since moved in.',
  },
  gokokuji: {
    kind: 'temple',
    nameJa: '護国寺',
    nameEn: 'Gokokuji Temple',
    storyJa:
      '将軍・綱吉が、母の願いを受けて建てたお寺です。1697年にわずか半年ほどで完成した本堂が、今も立っています。',
    storyEn:
      'The shogun Tsunayoshi founded this temple because his mother wished it. Its main hall took only about half a year to build in 1697, and is still here.',
  },
  gotanda: {
    kind: 'shrine',
    nameJa: '雉子神社',
    nameEn: 'Kiji Shrine',
    storyJa:
      '白い雉を追ってきた将軍・家光が名づけたと伝わります。今は12階建てのビルに包まれていますが、社殿の上には空が開けています。',
    storyEn:
      'Tradition says the shogun Iemitsu chased a white pheasant here and named it Pheasant Shrine. It now sits within a 12-storey building, with its own patch of sky.',
  },
  gyotoku: {
    kind: 'monument',
    nameJa: '行徳の常夜灯',
    nameEn: 'Gyotoku Joyato Lantern',
    storyJa:
      '高さ4.3メートルの石灯籠です。1812年、成田山へ参る日本橋の人々が、江戸と行徳を結ぶ船路の安全を願って建てました。',
    storyEn:
      'In 1812, Narita pilgrims from Nihombashi put up this stone lantern, 4.3 metres tall. It was their prayer for the boats between Edo and Gyotoku to travel safely.',
  },
} as const;
