export const SIGHTS_M = {
  machiya: {
    kind: 'park',
    nameJa: '荒川自然公園',
    nameEn: 'Arakawa Nature Park',
    storyJa:
      '「自然公園」といっても、池も緑も下水処理の水槽の上にあります。ここは、日本初の近代的な下水処理場ができた場所です。',
    storyEn:
      'You wouldn’t guess from the name, but there are sewage tanks under this park and its ponds. Japan’s first modern treatment plant was built on this site.',
  },
  meguro: {
    kind: 'temple',
    nameJa: '大円寺',
    nameEn: 'Daienji Temple',
    storyJa:
      '境内に並ぶ石仏は、およそ500体。1772年にこの寺から江戸の町へ燃え広がった、大火の犠牲者を弔っています。',
    storyEn:
      'Some 500 stone Buddhist figures stand in the grounds. They remember those lost in a fire that began here in 1772 and spread across Edo.',
  },
  'meiji-jingumae': {
    kind: 'shrine',
    nameJa: '明治神宮',
    nameEn: 'Meiji Jingu Shrine',
    storyJa:
      '自然の森に見えますが、永遠に続くよう計画された人工の森です。寄せられた約10万本の木を、およそ11万人が奉仕で植えました。',
    storyEn:
      'It looks like a natural forest, but some 110,000 volunteers planted it, using about 100,000 donated trees. It was planned to last for ever.',
  },
  mejiro: {
    kind: 'garden',
    nameJa: '目白庭園',
    nameEn: 'Mejiro Garden',
    storyJa:
      '芥川の「蜘蛛の糸」を載せた児童雑誌『赤い鳥』は、1918年に目白で生まれました。池のほとりの建物が、その名を受け継いでいます。',
    storyEn:
      'The children’s magazine Red Bird began in Mejiro in 1918 and published Akutagawa’s The Spider’s Thread. The pavilion by the pond carries its name.',
  },
  'minami-asagaya': {
    kind: 'shrine',
    nameJa: '成宗弁財天社',
    nameEn: 'Narimune Benzaiten Shrine',
    storyJa:
      'かつては、すぐ隣に湧き水の池がありました。江戸時代、日照りになると村人がここで雨乞いをし、池の水を持ち帰ったといわれます。',
    storyEn:
      'A spring-fed pond once lay beside this shrine. When drought came in Edo times, villagers are said to have prayed here for rain and taken its water home.',
  },
  'minami-gyotoku': {
    kind: 'water',
    nameJa: '内匠堀プロムナード',
    nameEn: 'Takumibori Promenade',
    storyJa:
      '学校のわきの小さな水路は、江戸時代初めの用水路の名残です。このあたりは昔、舟が通れるほどの深さがありました。',
    storyEn:
      'An irrigation canal ran this way in the early Edo period, and here it was deep enough for boats. The little channel by the school follows its course.',
  },
  'minami-senju': {
    kind: 'shrine',
    nameJa: '素盞雄神社',
    nameEn: 'Susanoo Shrine',
    storyJa:
      '1689年、芭蕉は千住から『おくのほそ道』の旅へ歩き出しました。1820年には、芭蕉を慕う人々が旅立ちの句をこの境内に刻んでいます。',
    storyEn:
      'In 1689, Basho set out from Senju to walk the Narrow Road to the Deep North. His admirers had his farewell haiku inscribed here in 1820.',
  },
  'minami-sunamachi': {
    kind: 'shrine',
    nameJa: '富賀岡八幡宮（元八幡）',
    nameEn: 'Tomigaoka Hachimangu Shrine (Moto-Hachiman)',
    storyJa:
      '広重の『名所江戸百景』には、海辺に立つこの神社の鳥居が描かれています。埋め立てが進み、今ではすっかり住宅街の中です。',
    storyEn:
      'Hiroshige pictured this shrine’s torii by the bay in One Hundred Famous Views of Edo. The sea has since been filled in, and homes stand all around.',
  },
  'minami-urawa': {
    kind: 'shrine',
    nameJa: '大谷場氷川神社',
    nameEn: 'Oyaba Hikawa Shrine',
    storyJa:
      '狛犬の代わりに、石の雉が社を守ります。昔は境内に野生の雉がすんでいて、いつしか神さまの使いとされるようになりました。',
    storyEn:
      'Wild pheasants once lived in these grounds, and people came to see them as the god’s messengers. Now stone ones keep watch where lion-dogs would be.',
  },
  minowa: {
    kind: 'building',
    nameJa: '三ノ輪橋停留場',
    nameEn: 'Minowabashi Tram Stop',
    storyJa:
      'ただ一つ残った都電の終点は、1950年代風のたたずまい。停留場の前には、およそ40種類のバラが植えられています。',
    storyEn:
      'The last of the Toden tram lines ends here, at a stop made to look like the 1950s. Some 40 kinds of rose grow out in front.',
  },
  mitaka: {
    kind: 'museum',
    nameJa: '三鷹市山本有三記念館',
    nameEn: 'Yamamoto Yuzo Memorial Museum',
    storyJa:
      '山本有三が『路傍の石』を書いた洋館です。空襲はくぐり抜けたものの進駐軍に接収され、有三が再びここに住むことはありませんでした。',
    storyEn:
      'The novel Robo no Ishi was written under this Western-style roof. The air raids spared Yamamoto’s home, but he lost it to the occupation forces and never moved back.',
  },
  mitsukoshimae: {
    kind: 'building',
    nameJa: '日本銀行本店本館',
    nameEn: 'Bank of Japan Main Building',
    storyJa:
      '空から見ると「円」の字の形。ただ、完成した1896年のお札には旧字の「圓」が使われていたので、どうやら偶然のようです。',
    storyEn:
      'Seen from the sky, the bank looks like the Japanese character for yen. That seems to be chance: when it was finished in 1896, banknotes used an older character.',
  },
  'monzen-nakacho': {
    kind: 'shrine',
    nameJa: '富岡八幡宮',
    nameEn: 'Tomioka Hachimangu Shrine',
    storyJa:
      '近くに住んでいた伊能忠敬は、長い測量の旅に出る前に、一行そろってここへお参りしました。参道には忠敬の像が立っています。',
    storyEn:
      'Before setting out on foot to survey Japan, the mapmaker Ino Tadataka came from his home nearby to pray here with his team. His statue is on the approach.',
  },
  'musashi-koganei': {
    kind: 'garden',
    nameJa: '美術の森緑地',
    nameEn: 'Bijutsu-no-Mori Garden',
    storyJa:
      '泉の湧くこの緑地は、画家・中村研一の庭でした。自分の庭に泉があるのは人生最高の幸せだと語ったそうです。',
    storyEn:
      'The painter Nakamura Ken’ichi reportedly said that life’s greatest happiness was a spring in one’s own garden. This was his garden, spring and all.',
  },
  'musashi-sakai': {
    kind: 'shrine',
    nameJa: '杵築大社',
    nameEn: 'Kizuki Taisha Shrine',
    storyJa:
      '境内に、登れる小さな富士山があります。1881年、富士山を信仰する近隣22町村の人々が築きました。',
    storyEn:
      'Here is a little Mount Fuji that you can climb. Fuji worshippers from 22 towns and villages nearby came together to build it in 1881.',
  },
  myoden: {
    kind: 'temple',
    nameJa: '徳願寺',
    nameEn: 'Tokugan-ji Temple',
    storyJa:
      '寺の名の「徳」は、後ろ盾だった徳川家康から。宮本武蔵がここで盗賊を追い払ったという言い伝えがあり、境内では武蔵が供養されています。',
    storyEn:
      'The swordsman Miyamoto Musashi has a memorial here, where legend says he saw off some robbers. The Toku in the name is from the temple’s patron, Tokugawa Ieyasu.',
  },
  myogadani: {
    kind: 'temple',
    nameJa: '林泉寺（しばられ地蔵）',
    nameEn: 'Rinsen-ji Temple (Bound Jizo)',
    storyJa:
      'お地蔵さまが、縄でぐるぐる巻きです。物を盗まれたりなくしたりした人が縄をかけ、願いがかなったらほどく習わしがあります。',
    storyEn:
      'This Jizo is bound in rope. By custom, people who have lost something or been robbed tie him up, and set him free once their wish comes true.',
  },
} as const;
