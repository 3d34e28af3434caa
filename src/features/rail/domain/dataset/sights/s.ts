export const SIGHTS_S = {
  'saitama-shintoshin': {
    kind: 'monument',
    nameJa: '火の玉不動',
    nameEn: 'Fireball Fudo',
    storyJa:
      'ここに出る火の玉に男が斬りつけたところ、誤って石のお不動さまを斬ってしまったとか。そんな言い伝えが、名前の由来です。',
    storyEn:
      'The name comes from a legend in which a ghostly fireball haunted this spot, and a man who took a swing at it cut the stone Fudo instead.',
  },
  sakuradamon: {
    kind: 'building',
    nameJa: '桜田門',
    nameEn: 'Sakuradamon Gate',
    storyJa:
      'この江戸城の門は、実は四角い広場をはさんだ二つの門でできています。「桜田門」は、向かいに建つ警視庁の通称でもあります。',
    storyEn:
      'What sounds like one gate of Edo Castle is two, with a square court between them. Its name is also slang for the Tokyo police headquarters opposite.',
  },
  sakuragicho: {
    kind: 'museum',
    nameJa: '旧横濱鉄道歴史展示（旧横ギャラリー）',
    nameEn: 'Old Yokohama Railway Gallery',
    storyJa:
      '1872年に日本初の鉄道が開業したとき、「横浜駅」は今の桜木町でした。ギャラリーには、開業当時の本物の蒸気機関車があります。',
    storyEn:
      'When Japan’s first railway opened in 1872, its Yokohama Station was here at Sakuragicho. The gallery has a real steam locomotive from those first days.',
  },
  sendagi: {
    kind: 'slope',
    nameJa: '団子坂',
    nameEn: 'Dangozaka Slope',
    storyJa:
      '江戸川乱歩の探偵小説に出てくる「D坂」は、この坂のこと。かつては菊人形で名高く、坂の上には森鴎外が住んでいました。',
    storyEn:
      'This is the D Hill in Edogawa Ranpo’s murder story. It was once known for its chrysanthemum dolls, and Mori Ogai had his home at the top.',
  },
  senkawa: {
    kind: 'museum',
    nameJa: '豊島区立熊谷守一美術館',
    nameEn: 'Kumagai Morikazu Museum of Art',
    storyJa:
      '画家がひっそり暮らした家の跡に建ち、壁には守一の描いた蟻が大きく刻まれています。来客が増えては困ると、文化勲章も辞退したそうです。',
    storyEn:
      'The reclusive painter lived on this spot, and reportedly turned down the Order of Culture for fear of more callers. His ants are carved large on the wall.',
  },
  shibuya: {
    kind: 'monument',
    nameJa: '忠犬ハチ公像',
    nameEn: 'Hachiko Statue',
    storyJa:
      '1934年の除幕式には、ハチ自身も出席しました。初代の像は戦時中に供出され、二代目は1948年に作者の息子がつくったものです。',
    storyEn:
      'When his statue was unveiled in 1934, Hachiko was there himself. That one was given up for metal in the war, and the sculptor’s son made its successor in 1948.',
  },
  shimbashi: {
    kind: 'museum',
    nameJa: '旧新橋停車場',
    nameEn: 'Old Shimbashi Station',
    storyJa:
      '1872年に開業した日本初の鉄道ターミナルを、同じ場所に再現しています。0哩（マイル）標は、1870年に測量の最初の杭が打たれた地点です。',
    storyEn:
      'Japan’s first railway terminus, from 1872, has been recreated where it stood. A zero-mile post shows where the surveyors’ first stake went in, in 1870.',
  },
  shimo: {
    kind: 'shrine',
    nameJa: '志茂熊野神社',
    nameEn: 'Shimo Kumano Shrine',
    storyJa:
      '毎年2月、「鬼」と書いた大きな的を弓で射て、厄をはらいます。最初の矢は、わざと外すのが習わしです。',
    storyEn:
      'Every February, archers drive off bad luck by shooting at a big target marked “demon”. Custom has them miss with the first arrow on purpose.',
  },
  'shin-kiba': {
    kind: 'park',
    nameJa: '夢の島公園',
    nameEn: 'Yumenoshima Park',
    storyJa:
      '巨大な空港をつくるための埋め立て地でしたが、空港は完成しませんでした。のちに一時期、「東京のハワイ」とうたう海水浴場にもなっています。',
    storyEn:
      'For a short while, Dream Island was a bathing beach that called itself Tokyo’s Hawaii. The land had been made for a giant airport, which was never completed.',
  },
  'shin-koenji': {
    kind: 'temple',
    nameJa: '妙法寺',
    nameEn: 'Myoho-ji Temple',
    storyJa:
      '古いお寺の鉄門の上に、色鮮やかな鳳凰がとまっています。1878年にできた門で、鹿鳴館の建築家ジョサイア・コンドルが設計しました。',
    storyEn:
      'A brightly coloured phoenix perches on this old temple’s iron gate of 1878. The gate is by Josiah Conder, who also designed the Rokumeikan.',
  },
  'shin-koyasu': {
    kind: 'temple',
    nameJa: '遍照院（踏切寺）',
    nameEn: 'Henjoin (Level-Crossing Temple)',
    storyJa:
      '山門のすぐ目の前を、京急の赤い電車が駆け抜けます。ついた呼び名が「踏切寺」です。',
    storyEn:
      'Red Keikyu trains rush by right outside the main gate. No wonder people call it the Level-Crossing Temple.',
  },
  'shin-nakano': {
    kind: 'street',
    nameJa: '鍋屋横丁',
    nameEn: 'Nabeya Yokocho',
    storyJa:
      '江戸の人々は、ここを曲がって妙法寺へお参りに向かいました。草餅と梅の木で評判だった茶屋「鍋屋」が、通りの名に残っています。',
    storyEn:
      'Edo pilgrims bound for Myoho-ji temple turned off here, at a teahouse known for its plum trees and herb rice cakes. Nabeya is gone, but the street keeps its name.',
  },
  'shin-ochanomizu': {
    kind: 'building',
    nameJa: 'ニコライ堂',
    nameEn: 'Nikolai-do (Holy Resurrection Cathedral)',
    storyJa:
      'この正教会の大聖堂は、関東大震災でれんがの鐘楼が倒れ、ドームも崩れました。建て直された鐘楼は、以前より低くなっています。',
    storyEn:
      'This Orthodox cathedral’s bell tower used to be taller. The old brick one fell and crushed the dome in the 1923 earthquake, and was rebuilt lower.',
  },
  'shin-okubo': {
    kind: 'shrine',
    nameJa: '皆中稲荷神社',
    nameEn: 'Kaichu Inari Shrine',
    storyJa:
      '「皆中」は、みな当たるという意味。射撃に悩む幕府の鉄砲隊士が、ここで祈ると外さなくなったと伝わり、今は宝くじの当選を願う人が訪れます。',
    storyEn:
      'One of the shogun’s musketeers kept missing until he prayed here, or so the legend goes. The name means “every shot hits”, and today’s prayers are for the lottery.',
  },
  'shin-otsuka': {
    kind: 'park',
    nameJa: '大塚公園',
    nameEn: 'Otsuka Park',
    storyJa:
      '体操をする少年の像が立っています。1929年にこの公園へ会場を移した、文京の草分け的なラジオ体操会を記念するものです。',
    storyEn:
      'Bunkyo’s pioneering radio exercise club moved its meetings to this park in 1929. It is remembered with a statue of a boy doing his exercises.',
  },
  'shin-sugita': {
    kind: 'temple',
    nameJa: '牛頭山妙法寺（杉田梅林跡）',
    nameEn: 'Sugita Myohoji Temple',
    storyJa:
      'かつては、約3万本の梅林の中心でした。穀物にも野菜にも向かない土地だったため、領主が梅を植えるようすすめたのが始まりです。',
    storyEn:
      'Neither grain nor vegetables did well in this soil, so a lord urged people to plant plums. The temple once stood at the heart of some 30,000 trees.',
  },
  shinagawa: {
    kind: 'bridge',
    nameJa: '八ツ山橋',
    nameEn: 'Yatsuyama Bridge',
    storyJa:
      '地元では、初代ゴジラの上陸地点とされています。東海道が線路をまたぐこの場所には、1872年から橋が架かっています。',
    storyEn:
      'The Tokaido road has crossed the railway at this spot since 1872. Locals bill it as the place where Godzilla came ashore in the original film.',
  },
  shinjuku: {
    kind: 'street',
    nameJa: '思い出横丁',
    nameEn: 'Omoide Yokocho',
    storyJa:
      '戦後の焼け跡にできた市場が、この横丁の始まりです。牛や豚のもつは厳しい物資統制の対象外だったため、もつ焼きの店が次々に増えました。',
    storyEn:
      'These lanes started as a market among the ruins after the war. The strict controls on goods left out beef and pork offal, so stalls grilling it sprang up.',
  },
  'shinjuku-gyoemmae': {
    kind: 'garden',
    nameJa: '新宿御苑',
    nameEn: 'Shinjuku Gyoen National Garden',
    storyJa:
      '皇室の農園だったころ、国産初のいちごの品種「福羽」がここで生まれました。あまおうも、とちおとめも、その子孫です。',
    storyEn:
      'In its days as an imperial farm, this garden produced the Fukuba, the first strawberry bred in Japan. Favourites such as Amaou and Tochiotome are its descendants.',
  },
  'shinjuku-sanchome': {
    kind: 'shrine',
    nameJa: '花園神社',
    nameEn: 'Hanazono Shrine',
    storyJa:
      'もとは今の伊勢丹の近くにありました。花の咲く尾張藩の屋敷地へ移ったことから、「花園」と呼ばれるようになったそうです。',
    storyEn:
      'The shrine used to be near where Isetan is now. It reportedly became Hanazono, “flower garden”, on moving in among the blooms of the Owari lords’ estate.',
  },
  shintomicho: {
    kind: 'bridge',
    nameJa: '三吉橋',
    nameEn: 'Miyoshi Bridge',
    storyJa:
      '三つの水路が出合う場所に架けられた、Y字形の橋です。舟が行き交った橋の下を、今は高速道路が走ります。',
    storyEn:
      'Three waterways once met here, so the bridge was built in the shape of a Y. The boats below have given way to an expressway.',
  },
  'shirokane-takanawa': {
    kind: 'temple',
    nameJa: '覚林寺（清正公）',
    nameEn: 'Kakurin-ji Temple (Seishoko)',
    storyJa:
      '「菖蒲」と「勝負」をかけた、菖蒲の葉入りの勝守があります。授かれるのは、5月のお祭りのときだけです。',
    storyEn:
      'The word shobu means both “sweet flag” and “contest”, so the victory charms here have the plant’s leaf tucked inside. They are offered only at the May festival.',
  },
  shirokanedai: {
    kind: 'park',
    nameJa: '国立科学博物館附属自然教育園',
    nameEn: 'Institute for Nature Study',
    storyJa:
      '大名の屋敷から軍の火薬庫、そして皇室の御料地へ。長いあいだ一般の人が入れなかったおかげで、自然のままの森が残りました。',
    storyEn:
      'A lord’s villa, then a military gunpowder store, then imperial land: for a long time the public was kept out, and so the woods stayed wild.',
  },
  suehirocho: {
    kind: 'shrine',
    nameJa: '神田明神',
    nameEn: 'Kanda Myojin Shrine',
    storyJa:
      '物語の主人公・銭形平次の碑が、銭をかたどった台座の上に立っています。隣にちょこんとあるのは、子分の八五郎の碑です。',
    storyEn:
      'The detective Zenigata Heiji never lived, but he has a monument here all the same, on a base shaped like a coin. His sidekick Hachigoro gets a tiny one next to it.',
  },
  sugamo: {
    kind: 'temple',
    nameJa: '高岩寺（とげぬき地蔵）',
    nameEn: 'Koganji Temple (Togenuki Jizo)',
    storyJa:
      '針を飲み込んだ女中にお地蔵さまのお札を飲ませると、針がお札に刺さって出てきたとか。「とげぬき」の名は、この言い伝えから来ています。',
    storyEn:
      'Legend has it that a maid swallowed a needle, then a paper image of Jizo, which came back up with the needle through it. And so he is the Thorn-Pulling Jizo.',
  },
  suitengumae: {
    kind: 'shrine',
    nameJa: '水天宮',
    nameEn: 'Suitengu Shrine',
    storyJa:
      'もとは三田の有馬家の屋敷内にありました。塀ごしにさい銭を投げる町人があまりに多く、月に一度、門を開くようになったのです。',
    storyEn:
      'This shrine was once shut away in the Arima lords’ mansion at Mita. So many people tossed coins over the wall that the family began opening up once a month.',
  },
  sumiyoshi: {
    kind: 'park',
    nameJa: '猿江恩賜公園',
    nameEn: 'Sarue Onshi Park',
    storyJa:
      '幕府の、のちには皇室の貯木場でした。丸太を水に沈めておくための重しの石が、今は園内の池を縁どっています。',
    storyEn:
      'The stones around one of the ponds once held logs under water. Timber was stored that way here, first for the shogunate and then for the imperial household.',
  },
} as const;
