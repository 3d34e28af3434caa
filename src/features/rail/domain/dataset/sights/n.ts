export const SIGHTS_N = {
  nagatacho: {
    kind: 'building',
    nameJa: '国立国会図書館',
    nameEn: 'National Diet Library',
    storyJa:
      '漫画雑誌まで収める書庫は地下8階まで続き、働く人のもとへ吹き抜けから日の光が届きます。書庫の見学は、予約制のツアーに限られます。',
    storyEn:
      'The stacks go eight floors down and even hold manga magazines, while a light well carries daylight to the staff. Only booked tours get to see them.',
  },
  'naka-meguro': {
    kind: 'temple',
    nameJa: '正覚寺',
    nameEn: 'Shogaku-ji Temple',
    storyJa:
      '仙台藩主の母・三沢初子は、歌舞伎の政岡のモデルといわれます。ここに立つ初子の銅像は、逆に歌舞伎役者をモデルにつくられました。',
    storyEn:
      'A kabuki actor was the model for this bronze of Misawa Hatsuko, mother of a Sendai lord. She herself is said to be the model for kabuki’s heroine Masaoka.',
  },
  'naka-okachimachi': {
    kind: 'street',
    nameJa: '佐竹商店街',
    nameEn: 'Satake Shopping Street',
    storyJa:
      '「日本で二番目に古い商店街」が、自慢のうたい文句。佐竹家の屋敷跡に並んだ見世物小屋から始まりました。',
    storyEn:
      'Sideshow booths on the cleared site of the Satake lords’ mansion grew into this arcade. It is proud to call itself the second-oldest shopping street in Japan.',
  },
  nakano: {
    kind: 'park',
    nameJa: '中野四季の森公園',
    nameEn: 'Nakano Shiki-no-Mori Park',
    storyJa:
      'このあたりは、将軍・綱吉がつくらせた広大な犬屋敷の一角でした。時代が下ると、ひそかにスパイを養成した陸軍中野学校が置かれました。',
    storyEn:
      'The shogun Tsunayoshi’s vast shelter for dogs once took in this ground. Long afterwards, the army trained spies here at its secret Nakano School.',
  },
  'nakano-fujimicho': {
    kind: 'bridge',
    nameJa: '富士見橋',
    nameEn: 'Fujimi Bridge',
    storyJa:
      '近くの高台から富士山が見えたので「富士見」。町名としては消えましたが、神田川に架かるこの橋に名前が残っています。',
    storyEn:
      'Mount Fuji could once be seen from the high ground nearby, hence Fujimi, “Fuji view”. The district has lost the name, but it lives on in this Kanda River bridge.',
  },
  'nakano-sakaue': {
    kind: 'temple',
    nameJa: '宝仙寺',
    nameEn: 'Hosen-ji Temple',
    storyJa:
      '石臼を積んだ塚が、中野のそば粉づくりの歴史を伝えます。機械化で道ばたに捨てられた臼を、住職が供養したものです。',
    storyEn:
      'When machines took over Nakano’s soba-flour trade, the millstones were left by the roadside. A head priest gave them this mound as their memorial.',
  },
  'nakano-shimbashi': {
    kind: 'bridge',
    nameJa: '中野新橋',
    nameEn: 'Nakano Shimbashi Bridge',
    storyJa:
      '赤い欄干に、かつての花街の面影が残ります。そのころは橋のたもとから、黒塀の料亭が軒を連ねていました。',
    storyEn:
      'Restaurants behind black fences once lined the streets from the foot of this bridge. Its red railings are a reminder of that lost geisha quarter.',
  },
  negishi: {
    kind: 'building',
    nameJa: '旧柳下邸（根岸なつかし公園）',
    nameEn: 'Former Yagishita Residence',
    storyJa:
      '金属の輸入商が構えた、洋館つきの和風の邸宅です。近くの根岸湾を、ペリーの艦隊は「ミシシッピ湾」と名づけていました。',
    storyEn:
      'Commodore Perry’s squadron called nearby Negishi Bay “Mississippi Bay”. This mansion, Japanese with a Western wing, belonged to an importer of metals.',
  },
  nezu: {
    kind: 'shrine',
    nameJa: '根津神社',
    nameEn: 'Nezu Shrine',
    storyJa:
      '夏目漱石や森鴎外が、よく散歩に訪れました。文豪たちが腰を下ろして休んだといわれる石が、今も境内にあります。',
    storyEn:
      'Natsume Soseki and Mori Ogai each came here often for a stroll. The grounds still have the stone where the novelists are said to have sat for a rest.',
  },
  nihombashi: {
    kind: 'bridge',
    nameJa: '日本橋',
    nameEn: 'Nihombashi Bridge',
    storyJa:
      '1911年に架けられた石の橋です。親柱にある橋の名は、最後の将軍・徳川慶喜が書きました。',
    storyEn:
      'Look at the name on the corner pillars of this stone bridge from 1911. The handwriting belongs to the last shogun, Tokugawa Yoshinobu.',
  },
  nijubashimae: {
    kind: 'bridge',
    nameJa: '二重橋',
    nameEn: 'Nijubashi Bridge',
    storyJa:
      '写真映えする二連アーチの石橋ではなく、正しくは奥の鉄の橋が二重橋です。木の橋だったころ、橋げたが上下二段になっていました。',
    storyEn:
      'The twin stone arches get the photographs, but the true Double Bridge is the iron one behind. It replaced a wooden bridge that had its girders in two tiers.',
  },
  ningyocho: {
    kind: 'monument',
    nameJa: '鯨と海と人形町の碑',
    nameEn: 'Ningyocho Whale Monument',
    storyJa:
      '人形師ゆかりの町に、なぜ鯨がいるのでしょう。実は文楽人形の首の細やかな動きは、しなやかな鯨のひげから生まれるのです。',
    storyEn:
      'Why a whale in Doll Town, the old home of puppet makers? Its springy baleen is what lets a bunraku puppet move its head so delicately.',
  },
  nippori: {
    kind: 'temple',
    nameJa: '経王寺',
    nameEn: 'Kyooji Temple',
    storyJa:
      '山門には、1868年の弾痕が今も残ります。上野戦争から逃れてきた旧幕府方をかくまい、新政府軍に攻撃されたときのものです。',
    storyEn:
      'The holes in the gate were made by bullets in 1868. The temple had taken in the shogun’s men fleeing the Battle of Ueno, and the new government’s troops attacked.',
  },
  'nishi-funabashi': {
    kind: 'water',
    nameJa: '葛羅の井',
    nameEn: 'Kazura-no-i Well',
    storyJa:
      '道ばたの小さな井戸ですが、日照りでもかれず、その水は竜宮まで通じていると言い伝えられています。',
    storyEn:
      'It is only a small well by the road, but legend says that no drought can dry it and that its water reaches the Dragon Palace.',
  },
  'nishi-hachioji': {
    kind: 'temple',
    nameJa: '信松院',
    nameEn: 'Shinshoin Temple',
    storyJa:
      '武田信玄の娘・松姫が眠ります。信長の嫡男の元婚約者でありながら織田軍に追われて八王子へ逃れ、この地の絹織物を育てたといわれます。',
    storyEn:
      'Takeda Shingen’s daughter Matsuhime was to marry Oda Nobunaga’s heir, yet had to flee the Oda army. She lies here, and reputedly nurtured Hachioji’s silk weaving.',
  },
  'nishi-kasai': {
    kind: 'park',
    nameJa: '行船公園',
    nameEn: 'Gyosen Park',
    storyJa:
      '動物園と日本庭園のある公園です。「行船」の名は、1933年に土地を寄付した地元の政治家の屋号からとられました。',
    storyEn:
      'A local politician gave this land in 1933, and the park bears his household’s nickname, Gyosen. It has both a zoo and a Japanese garden.',
  },
  'nishi-kawaguchi': {
    kind: 'monument',
    nameJa: '青木町公園の聖火台',
    nameEn: 'Aokicho Park Olympic Cauldron',
    storyJa:
      '1964年の五輪で使われた聖火台には、鋳型が破れてしまった第一作がありました。川口の鋳物職人が手がけたもので、修復してここに展示されています。',
    storyEn:
      'This was the Kawaguchi foundrymen’s first try at the cauldron used for the 1964 Olympics. The mould burst, but the casting was repaired and put on show.',
  },
  'nishi-kokubunji': {
    kind: 'street',
    nameJa: '東山道武蔵路跡',
    nameEn: 'Tosando Musashi Road Site',
    storyJa:
      'この歩道の下には、幅12メートルもある7世紀の道が眠っています。路面の黄色い帯が、当時の側溝の位置を教えてくれます。',
    storyEn:
      'Under this pavement lies a highway from the seventh century, 12 metres wide. The yellow bands underfoot show where its ditches ran.',
  },
  'nishi-nippori': {
    kind: 'park',
    nameJa: '西日暮里公園',
    nameEn: 'Nishi-Nippori Park',
    storyJa:
      '道灌山と呼ばれるこの高台は、江戸時代の「虫聴き」の名所。秋の夜になると、人々が虫の音を楽しみにやって来ました。',
    storyEn:
      'On autumn nights, the people of Edo came up to this ridge, Dokanyama, just to hear the crickets sing.',
  },
  'nishi-ogikubo': {
    kind: 'park',
    nameJa: '坂の上のけやき公園',
    nameEn: 'Sakanoue-no-Keyaki Park',
    storyJa:
      '「トトロの樹」と呼ばれる、一本の大けやきのための公園です。2008年、マンション建設で切られかけましたが、8,000を超える署名で救われました。',
    storyEn:
      'This park was made for a single giant zelkova, known as Totoro’s Tree. In 2008 it was to be felled for flats, until more than 8,000 signatures saved it.',
  },
  'nishi-shinjuku': {
    kind: 'shrine',
    nameJa: '成子天神社',
    nameEn: 'Naruko Tenjin Shrine',
    storyJa:
      'オフィスビルの谷間に高さ約12メートルの富士塚があり、登ることもできます。1920年に、本物の富士山の溶岩を使って築かれました。',
    storyEn:
      'You can climb Mount Fuji here among the office towers. This one is about 12 metres high, and was made in 1920 with lava from the real thing.',
  },
  'nishi-waseda': {
    kind: 'park',
    nameJa: '戸山公園 箱根山',
    nameEn: 'Mount Hakone in Toyama Park',
    storyJa:
      '標高44.6メートル、山手線の内側でいちばん高い山は、実は築山です。宿場町まで再現していた大名庭園の名残をとどめています。',
    storyEn:
      'At 44.6 metres above sea level, this is the highest hill inside the Yamanote loop. It was built for a lord’s garden, which even had a make-believe post town.',
  },
  nishigahara: {
    kind: 'monument',
    nameJa: '西ヶ原一里塚',
    nameEn: 'Nishigahara Milestone Mounds',
    storyJa:
      '日光へ向かう街道の一里塚が、江戸時代と同じ場所に残ります。渋沢栄一と地元の人々が守ったもので、車は片方の塚をよけて走ります。',
    storyEn:
      'These mounds marked distance on the Nikko road in Edo times and have never moved. Shibusawa Eiichi and local people saved them, and traffic still bends around one.',
  },
  nogizaka: {
    kind: 'building',
    nameJa: '旧乃木邸',
    nameEn: 'Former Residence of General Nogi',
    storyJa:
      '乃木将軍の住まいは質素な木造なのに、馬小屋は立派なれんが造り。かつての「幽霊坂」は、将軍にちなんで乃木坂と改められました。',
    storyEn:
      'General Nogi made do with a plain wooden house, while his horses had a fine stable of brick. The old Ghost Slope became Nogizaka in his honour.',
  },
} as const;
