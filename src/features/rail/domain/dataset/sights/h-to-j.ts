export const SIGHTS_H_TO_J = {
  hachioji: {
    kind: 'shrine',
    nameJa: '子安神社',
    nameEn: 'Koyasu Shrine',
    storyJa:
      '奉納されている竹のひしゃくには、底がありません。水がすっと抜けるようにお産が軽くすみますように、との願いが込められています。',
    storyEn:
      'The bamboo ladles offered here have no bottom. Each carries a wish that a baby will arrive as easily as water runs through it.',
  },
  hamamatsucho: {
    kind: 'garden',
    nameJa: '旧芝離宮恩賜庭園',
    nameEn: 'Kyu-Shiba-rikyu Garden',
    storyJa:
      '今は淡水の池ですが、昔は海水を引き入れていて、取り入れ口の跡が残ります。小さな堤は、中国・杭州の西湖の堤を模したものです。',
    storyEn:
      'The sea once flowed into this freshwater pond, and there are still traces of where it came in. The little causeway is modelled on one at China’s West Lake.',
  },
  hanzomon: {
    kind: 'building',
    nameJa: '半蔵門',
    nameEn: 'Hanzomon Gate',
    storyJa:
      '伊賀者を率いて門を守った、服部半蔵にちなむ名といわれます。城の裏門にあたり、甲府方面への逃げ道だったとも伝わります。',
    storyEn:
      'Hattori Hanzo’s men from Iga guarded this back gate, and it is said to bear his name. It was reputedly the way to escape from the castle towards Kofu.',
  },
  harajuku: {
    kind: 'street',
    nameJa: 'ブラームスの小径',
    nameEn: 'Brahms Path',
    storyJa:
      '竹下通りのすぐ裏にある、静かな小道です。足もとには、明治神宮の清正井を源とする小川が、暗渠になって隠れています。',
    storyEn:
      'Just behind Takeshita Street, things turn quiet. The lane traces a hidden stream that begins at Kiyomasa’s Well, in the grounds of Meiji Shrine.',
  },
  hatchobori: {
    kind: 'shrine',
    nameJa: '鐵砲洲稲荷神社',
    nameEn: 'Teppozu Inari Shrine',
    storyJa:
      '毎年1月、ふんどしや白装束の参拝者が、氷の浮かぶ水槽に入って一年の無病息災を祈ります。',
    storyEn:
      'Each January, people in loincloths or white robes pray for a year of good health here, in a pool with blocks of ice floating in it.',
  },
  heiwadai: {
    kind: 'park',
    nameJa: '田柄川緑道',
    nameEn: 'Tagara River Greenway',
    storyJa:
      '川は見当たらないのに、水位計や橋のしるしがあります。田柄川は今、この緑道の下の管の中を流れているのです。',
    storyEn:
      'You will pass bridge markers and water-level gauges here without ever seeing a river. The Tagara now flows through pipes under your feet.',
  },
  hibiya: {
    kind: 'park',
    nameJa: '日比谷公園',
    nameEn: 'Hibiya Park',
    storyJa:
      '道路工事で切られるはずの大いちょうを、公園の設計者・本多静六が首をかけて移植しました。450メートルを25日かけて運び、木は無事に根づきました。',
    storyEn:
      'When roadworks doomed a giant ginkgo, the park’s designer Honda Seiroku staked his neck on moving it. The 450 metres took 25 days, and the tree lived.',
  },
  'higashi-ginza': {
    kind: 'building',
    nameJa: '歌舞伎座',
    nameEn: 'Kabukiza Theatre',
    storyJa:
      '1889年にこの地で開場したとき、外観はなんと洋風でした。日本の宮殿風の姿になったのは、1911年のことです。',
    storyEn:
      'The home of kabuki looked like a Western building when it opened here in 1889. It did not take on the style of a Japanese palace until 1911.',
  },
  'higashi-ikebukuro': {
    kind: 'park',
    nameJa: 'イケ・サンパーク',
    nameEn: 'Ike Sunpark',
    storyJa:
      'この芝生は、造幣局の東京支局があった場所です。2020年に、災害時の救援拠点を兼ねた公園として開園しました。',
    storyEn:
      'The Tokyo branch of the Japan Mint used to stand on this lawn. Since 2020 it has been a park, ready to serve as a relief base in a disaster.',
  },
  'higashi-jujo': {
    kind: 'shrine',
    nameJa: '十条冨士神社（十条冨士塚）',
    nameEn: 'Jujo Fuji Shrine',
    storyJa:
      '富士山まで行けない人も、登山と同じご利益を授かれるという富士塚です。道路の整備でいったん取り壊され、築き直されました。',
    storyEn:
      'For those who can’t get to Mount Fuji, this small one offers the same blessings. It was taken apart and built again to make way for roadworks.',
  },
  'higashi-kanagawa': {
    kind: 'temple',
    nameJa: '慶運寺（浦島寺）',
    nameEn: 'Keiunji (Urashima Temple)',
    storyJa:
      '浦島太郎が竜宮から持ち帰ったと伝わる観音さまをまつります。横浜開港のころには、フランスの領事館として使われました。',
    storyEn:
      'Legend says Urashima Taro brought this temple’s Kannon home from the Dragon Palace. When Yokohama’s port opened, the French had their consulate here.',
  },
  'higashi-koenji': {
    kind: 'park',
    nameJa: '蚕糸の森公園',
    nameEn: 'Sanshi-no-mori Park',
    storyJa:
      '1911年にできた、蚕を研究する国の試験場の跡です。れんがの門が今も残り、昔の守衛所は公園の事務所として使われています。',
    storyEn:
      'This was once a national station for silkworm research, set up in 1911. Its brick gate still stands, and the park office has moved into the old guardhouse.',
  },
  'higashi-koganei': {
    kind: 'shrine',
    nameJa: '笠森稲荷神社',
    nameEn: 'Kasamori Inari Shrine',
    storyJa:
      '参道に並ぶ鳥居は、願いがかなったお礼に奉納されたもの。治りにくい病にご利益があるとされ、千葉や埼玉からも参拝者が訪れました。',
    storyEn:
      'The torii along the approach are thank-you gifts for answered prayers. The shrine was reputed to cure stubborn illnesses, and people came from Chiba and Saitama.',
  },
  'higashi-shinjuku': {
    kind: 'shrine',
    nameJa: '稲荷鬼王神社',
    nameEn: 'Inari Kio Shrine',
    storyJa:
      '節分の豆まきで、鬼を追い出さずに招き入れる神社です。鬼を春の使いとして迎え、一晩泊めてあげます。',
    storyEn:
      'At the Setsubun bean-throwing in February, the Demon King shrine invites the demons in. It sees them as messengers of spring, and puts them up for the night.',
  },
  hikawadai: {
    kind: 'shrine',
    nameJa: '氷川台氷川神社',
    nameEn: 'Hikawadai Hikawa Shrine',
    storyJa:
      '3年に一度の春、おみこしが神社発祥の地と伝わる井戸へ里帰りします。つがいの鶴にふんした二人の舞も披露されます。',
    storyEn:
      'Once in three years, in spring, the portable shrine returns to the well where this shrine reputedly began. Two dancers perform as a pair of cranes.',
  },
  hino: {
    kind: 'building',
    nameJa: '日野宿本陣',
    nameEn: 'Hino-juku Honjin',
    storyJa:
      '都内にただ一つ残る本陣です。敷地にあった道場では、のちに新選組に名を連ねる近藤勇、土方歳三、沖田総司が稽古に励みました。',
    storyEn:
      'Tokyo has no other honjin, or official inn for lords, left standing. Kondo Isami, Hijikata Toshizo and Okita Soji trained at its dojo before their Shinsengumi days.',
  },
  'hiro-o': {
    kind: 'park',
    nameJa: '有栖川宮記念公園',
    nameEn: 'Arisugawa-no-miya Memorial Park',
    storyJa:
      '馬にまたがる銅像の主は、熾仁親王です。婚約者だった和宮は将軍に嫁ぎ、親王はのちに、江戸へ進む軍を率いることになりました。',
    storyEn:
      'Prince Taruhito, seen here on horseback, was engaged to Princess Kazunomiya, but she became the shogun’s bride. Later he led an army against Edo.',
  },
  'hon-komagome': {
    kind: 'temple',
    nameJa: '吉祥寺',
    nameEn: 'Kichijo-ji Temple',
    storyJa:
      '吉祥寺の街にはない「吉祥寺」が、ここにあります。移転前の門前に住んでいた人々が1657年の火事で焼け出され、その名を西へ伝えました。',
    storyEn:
      'There is no Kichijo-ji temple in Kichijoji, because it is here. Neighbours of its earlier site lost their homes to fire in 1657 and took the name west with them.',
  },
  honancho: {
    kind: 'temple',
    nameJa: '東運寺（釜寺）',
    nameEn: 'Toun-ji Temple (Kamadera)',
    storyJa:
      '屋根の上に、60キロの米が炊けるという大釜がのっています。この寺のお地蔵さまが厨子王を救ったという伝説にちなんだものです。',
    storyEn:
      'Look up: that giant cauldron is said to be big enough for 60 kg of rice. It is on the roof because of a legend in which the Jizo here saved the young Zushio.',
  },
  'hongo-sanchome': {
    kind: 'slope',
    nameJa: '菊坂',
    nameEn: 'Kiku-zaka Slope',
    storyJa:
      '暮らしに困った樋口一葉は、この坂の伊勢屋質店へたびたび通いました。一葉が24歳で亡くなると、質屋の主人は香典を届けています。',
    storyEn:
      'When money ran short, as it often did, the writer Higuchi Ichiyo came to Iseya, a pawnshop here. Its owner marked her death, at just 24, with condolence money.',
  },
  hongodai: {
    kind: 'water',
    nameJa: 'いたち川',
    nameEn: 'Itachi River',
    storyJa:
      '動物のイタチではなく、「出で立ち」が名前のもとだといわれます。鎌倉街道の宿だったこの地で、旅の無事を祈ったことにちなむそうです。',
    storyEn:
      'Itachi means “weasel”, but the name is said to come from idetachi, “setting out”. Rites for a safe journey were reputedly held at this stop on the Kamakura highway.',
  },
  ichigaya: {
    kind: 'shrine',
    nameJa: '市谷亀岡八幡宮',
    nameEn: 'Ichigaya Kamegaoka Hachimangu Shrine',
    storyJa:
      '太田道灌が、江戸城の西の守りとして建てました。本家である鎌倉の「鶴岡」に対して、こちらは「亀岡」というわけです。',
    storyEn:
      'Its parent shrine in Kamakura is Crane Hill, so Ota Dokan called this one Turtle Hill. He founded it to watch over the west side of Edo Castle.',
  },
  iidabashi: {
    kind: 'monument',
    nameJa: '牛込門跡',
    nameEn: 'Ushigome Gate Ruins',
    storyJa:
      '1636年に徳島藩主が築いた、江戸城の門の跡です。土に埋もれていた「阿波守」の銘入りの基礎石が展示されています。',
    storyEn:
      'The lord of Tokushima built this gate of Edo Castle in 1636. A foundation stone that once lay buried is now on show, with his title, Awa-no-kami, cut into it.',
  },
  ikebukuro: {
    kind: 'building',
    nameJa: '自由学園明日館',
    nameEn: 'Jiyu Gakuen Myonichikan',
    storyJa:
      '1921年にフランク・ロイド・ライトが設計した校舎です。ホールの窓は費用を抑えるため、ステンドグラスの代わりに幾何学模様の木枠で飾られました。',
    storyEn:
      'Frank Lloyd Wright designed this school in 1921. The hall window makes its patterns with geometric wooden frames, a cheaper choice than stained glass.',
  },
  inaricho: {
    kind: 'shrine',
    nameJa: '下谷神社',
    nameEn: 'Shitaya Shrine',
    storyJa:
      '昔の名は下谷稲荷で、「稲荷町」はここから来ています。1798年に開かれた5日間の興行が、江戸の寄席の始まりとされます。',
    storyEn:
      'A five-day show here in 1798 is regarded as Edo’s first yose, or rakugo theatre. The shrine’s old name, Shitaya Inari, lives on in Inaricho.',
  },
  iriya: {
    kind: 'shrine',
    nameJa: '小野照崎神社',
    nameEn: 'Onoterusaki Shrine',
    storyJa:
      '渥美清がここで、たばこを断つ代わりに仕事をくださいと願をかけたとか。そのあとに舞い込んだのが、あの寅さんの役だったそうです。',
    storyEn:
      'As the story goes, the actor Atsumi Kiyoshi vowed here to give up smoking if only he could get work, and along came his famous role as Tora-san.',
  },
  ishikawacho: {
    kind: 'garden',
    nameJa: '山手イタリア山庭園',
    nameEn: 'Yamate Italian Garden',
    storyJa:
      'かつてイタリアの領事館があったことから、この名がつきました。塔のある「外交官の家」は、1997年に東京の渋谷から移築されたものです。',
    storyEn:
      'The turreted Diplomat’s House was built in Shibuya, Tokyo, and only came here in 1997. The garden is named after the Italian consulate that once stood on the site.',
  },
  isogo: {
    kind: 'building',
    nameJa: '旧東伏見邦英伯爵別邸（貴賓館）',
    nameEn: 'Former Count Higashifushimi Villa',
    storyJa:
      '昭和天皇の義弟の別邸で、三島由紀夫『春の雪』に出てくる宮家の別荘のモデルといわれます。1937年築の城のような姿は、外からご覧ください。',
    storyEn:
      'Emperor Showa’s brother-in-law had this castle-like villa of 1937, said to have inspired a prince’s villa in Mishima Yukio’s Spring Snow. View it from outside.',
  },
  jimbocho: {
    kind: 'street',
    nameJa: '神田神保町古書店街',
    nameEn: 'Jimbocho Secondhand Book Street',
    storyJa:
      '古書店は靖国通りの片側に集まり、北を向いて並んでいます。日ざしで本が焼けたり反ったりしないように、という理由だそうです。',
    storyEn:
      'Notice how the secondhand bookshops gather on one side of Yasukuni-dori. They face north, reportedly to keep the sun from fading and warping the books.',
  },
} as const;
