export const SIGHTS_K = {
  kagurazaka: {
    kind: 'shrine',
    nameJa: '赤城神社',
    nameEn: 'Akagi Shrine',
    storyJa:
      '隈研吾が手がけた建て替えの費用は、70年の借地権つきマンションでまかなわれました。期限が来たら、その土地は鎮守の森に戻す計画です。',
    storyEn:
      'Flats on a 70-year lease paid for Kengo Kuma’s rebuilding of this shrine. When the lease ends, the plan is to let their plot become shrine woods once more.',
  },
  kamata: {
    kind: 'monument',
    nameJa: '松竹キネマ蒲田撮影所跡',
    nameEn: 'Shochiku Kamata Film Studio Site',
    storyJa:
      '松竹はかつて、ここで映画を撮っていました。まわりの騒音がトーキーの録音の妨げになり、1936年に大船へ移っています。',
    storyEn:
      'When the talkies came, this neighbourhood proved too noisy for making films. Shochiku packed up its studio and moved to Ofuna in 1936.',
  },
  'kami-nakazato': {
    kind: 'shrine',
    nameJa: '平塚神社',
    nameEn: 'Hiratsuka Shrine',
    storyJa:
      '源義家から贈られた鎧を、城の守りとしてここに埋めたと伝わります。その塚が低く平らだったので、「平塚」と呼ばれたそうです。',
    storyEn:
      'Hiratsuka means “flat mound”. In legend, that mound covered a gift of armour from the warrior Minamoto no Yoshiie, laid in the ground here to keep a castle safe.',
  },
  kamiyacho: {
    kind: 'building',
    nameJa: '東京タワー',
    nameEn: 'Tokyo Tower',
    storyJa:
      '関係者の話では、塔の上のほうの鉄の一部は、アメリカ軍の戦車のスクラップを再利用したもの。質のよさが買われたのだそうです。',
    storyEn:
      'People who were involved say that scrapped American tanks, prized for their good metal, went into some of the steel high up in the tower.',
  },
  kanamecho: {
    kind: 'temple',
    nameJa: '祥雲寺',
    nameEn: 'Shoun-ji Temple',
    storyJa:
      '『仮面ライダー』や『サイボーグ009』を生んだ石ノ森章太郎が、自分の描いたキャラクターたちに見守られて眠っています。',
    storyEn:
      'Ishinomori Shotaro, the manga artist behind Kamen Rider and Cyborg 009, rests here. Images of his own characters keep him company.',
  },
  kanda: {
    kind: 'monument',
    nameJa: '今川橋跡碑',
    nameEn: 'Imagawa Bridge Marker',
    storyJa:
      '今川焼の名は、この橋のたもとで売られていたことに由来するといわれます。橋は1950年、堀の埋め立てとともに姿を消しました。',
    storyEn:
      'Imagawayaki cakes are said to have got their name from being sold beside this bridge. The bridge itself went in 1950, when its canal was filled in.',
  },
  kannai: {
    kind: 'bridge',
    nameJa: '吉田橋関門跡',
    nameEn: 'Yoshida Bridge Checkpoint Site',
    storyJa:
      '外国人居留地へ渡るこの橋には関門があり、その内側が「関内」でした。下を流れていた川は、高速道路に変わっています。',
    storyEn:
      'A checkpoint once guarded this bridge to the foreign settlement, and Kannai means “inside the checkpoint”. Where the river flowed, there is now an expressway.',
  },
  kasai: {
    kind: 'museum',
    nameJa: '地下鉄博物館',
    nameEn: 'Tokyo Metro Museum',
    storyJa:
      '1927年に上野・浅草間を走った地下鉄の1001号車が、高架下に保存されています。木造車に慣れた乗客のため、鋼板には木目が印刷されました。',
    storyEn:
      'Car 1001 of the 1927 Ueno–Asakusa subway rests beneath the elevated tracks. Passengers were used to wooden carriages, so its steel was printed to look like wood.',
  },
  kasumigaseki: {
    kind: 'slope',
    nameJa: '霞が関坂',
    nameEn: 'Kasumigaseki-zaka Slope',
    storyJa:
      '名前は、古い街道の関所に由来するといわれます。江戸時代には大名屋敷が並び、坂の上から海を見渡せました。',
    storyEn:
      'In Edo times, lords had their mansions here and you could see the bay from the top. The name is said to come from a checkpoint on an old highway.',
  },
  kawaguchi: {
    kind: 'monument',
    nameJa: '「働く歓び」像（キュポ・ラ広場）',
    nameEn: 'Joy of Work Statue (Cupola Square)',
    storyJa:
      '溶けた鉄をひしゃくでくむ職人の像が、川口の鋳物づくりをたたえています。広場の名前も、鋳物工場の炉「キューポラ」から来ています。',
    storyEn:
      'A foundryman ladles molten iron, in tribute to Kawaguchi’s casting trade. Even the square takes its name from the foundries’ cupola furnaces.',
  },
  kawasaki: {
    kind: 'shrine',
    nameJa: '稲毛神社',
    nameEn: 'Inage Shrine',
    storyJa:
      '樹齢千年といわれるご神木のいちょうは、1945年の戦火で5日間くすぶり続けました。それでも、空洞になった幹からよみがえったのです。',
    storyEn:
      'The wartime fires of 1945 left the sacred ginkgo smouldering for five days, yet new growth came from the hollow trunk. The tree is said to be a thousand years old.',
  },
  kayabacho: {
    kind: 'shrine',
    nameJa: '兜神社',
    nameEn: 'Kabuto Shrine',
    storyJa:
      '証券業界の守り神です。源義家が境内の岩に兜をかけて戦勝を祈ったと伝わり、それが兜町の名の由来とされています。',
    storyEn:
      'Legend says Minamoto no Yoshiie hung his kabuto, or helmet, on the rock here to pray for victory, giving Kabutocho its name. The shrine guards the securities trade.',
  },
  kiba: {
    kind: 'shrine',
    nameJa: '洲崎神社',
    nameEn: 'Susaki Shrine',
    storyJa:
      '昔は海辺の神社でした。1791年の高潮で犠牲者が出ると、幕府は隣の土地を買い上げて家を建てることを禁じ、その境を示す石が今も残ります。',
    storyEn:
      'The sea once reached this shrine. After a deadly storm surge in 1791, the shogunate bought the land beside it and forbade building; a boundary stone remains.',
  },
  kichijoji: {
    kind: 'park',
    nameJa: '井の頭恩賜公園',
    nameEn: 'Inokashira Park',
    storyJa:
      'この池の水は神田上水を通り、江戸の町の飲み水になっていました。湧き水が減った今は、地下水をくみ上げて池を満たしています。',
    storyEn:
      'Edo once drank from this pond, by way of the Kanda aqueduct. Its springs have since dwindled, so pumped groundwater keeps it full.',
  },
  kinshicho: {
    kind: 'park',
    nameJa: '錦糸堀公園',
    nameEn: 'Kinshibori Park',
    storyJa:
      '釣り人に「置いてけ」と不気味な声がかかる、おいてけ堀の伝説。ここはその舞台とされる場所の一つで、かっぱの像が目印です。',
    storyEn:
      'In legend, an eerie voice at the Oitekebori moat told anglers to leave their catch behind. This is one of the places that claim it, with a statue of a kappa.',
  },
  'kita-ayase': {
    kind: 'park',
    nameJa: 'しょうぶ沼公園',
    nameEn: 'Shobunuma Park',
    storyJa:
      '昔はこのあたり一面に、野生の花しょうぶが咲いていました。古い地名を残したいという地元の願いから、公園にその名がつけられています。',
    storyEn:
      'This area was once full of wild irises, and was called Iris Marsh. Local people didn’t want to lose the old name, so it was given to the park.',
  },
  'kita-sando': {
    kind: 'shrine',
    nameJa: '鳩森八幡神社',
    nameEn: 'Hatonomori Hachiman Shrine',
    storyJa:
      '1789年に築かれたといわれる富士塚に登れます。江戸の人々は、本物の富士山の代わりに、こうした塚に登ってお参りしました。',
    storyEn:
      'Worshippers in Edo climbed little Mount Fujis instead of the real one. You can do the same on this mound, which is said to go back to 1789.',
  },
  'kita-senju': {
    kind: 'street',
    nameJa: '宿場町通り（横山家住宅）',
    nameEn: 'Shukubamachi-dori Street (Yokoyama House)',
    storyJa:
      '江戸時代の再生紙問屋で、見学は外観のみ。戸口が旧街道より一段低いのは、お客を下からお迎えするためだったといわれます。',
    storyEn:
      'An Edo dealer in recycled paper set this doorway a step below the old highway, reputedly to welcome customers humbly. The house can be seen from outside only.',
  },
  'kita-urawa': {
    kind: 'park',
    nameJa: '北浦和公園',
    nameEn: 'Kita-Urawa Park',
    storyJa:
      '彫刻にまじる白い箱は、黒川紀章の中銀カプセルタワーのモデルルームです。1972年のもので、テープレコーダーやテレビもついています。',
    storyEn:
      'Among the sculptures is a white box with its own television and tape recorder. It was the 1972 show home for Kurokawa Kisho’s Nakagin Capsule Tower.',
  },
  'kiyosumi-shirakawa': {
    kind: 'garden',
    nameJa: '清澄庭園',
    nameEn: 'Kiyosumi Gardens',
    storyJa:
      '三菱を興した岩崎弥太郎が、社員や来客のためにつくり始めた庭です。自慢の名石は、会社の汽船で全国から集められました。',
    storyEn:
      'Company steamships brought the prized rocks here from all over Japan. Iwasaki Yataro, who founded Mitsubishi, started the garden for his staff and guests.',
  },
  kodemmacho: {
    kind: 'park',
    nameJa: '十思公園',
    nameEn: 'Jisshi Park',
    storyJa:
      '江戸に時を告げた鐘が残っています。もとの鐘楼の近くにオランダ商人の宿があったため、鐘の音はオランダまで届くと川柳に詠まれました。',
    storyEn:
      'The bell that told Edo the time is kept here. Dutch traders lodged near its first tower, so a comic verse joked that it could be heard as far as Holland.',
  },
  koenji: {
    kind: 'shrine',
    nameJa: '気象神社',
    nameEn: 'Kisho (Weather) Shrine',
    storyJa:
      'もとは陸軍気象部の神社で、予報が当たるよう部員が祈ったとか。1948年にこの地へ移り、今は下駄の形の絵馬が並びます。',
    storyEn:
      'Army weather staff reputedly prayed to this shrine that their forecasts would come true. It moved here in 1948, and its prayer plaques are shaped like geta clogs.',
  },
  kojimachi: {
    kind: 'park',
    nameJa: '清水谷公園',
    nameEn: 'Shimizudani Park',
    storyJa:
      '名前の由来は、紀州徳川家の屋敷に湧いた清水です。園内には、1970年に麹町で掘り出された江戸の水道の石枡が展示されています。',
    storyEn:
      'The stone box on show here once joined Edo’s water mains, and was unearthed in Kojimachi in 1970. The park’s name recalls a spring on the Kishu Tokugawa estate.',
  },
  'kokkai-gijidomae': {
    kind: 'building',
    nameJa: '国会議事堂',
    nameEn: 'National Diet Building',
    storyJa:
      '中央広間には台座が四つあるのに、政治家の像は三体だけ。空の台座は「政治に完成はない」ことを表す、という説があります。',
    storyEn:
      'Three statesmen stand in the central hall, and a fourth pedestal stands empty. One explanation is that the work of politics is never done.',
  },
  kokubunji: {
    kind: 'garden',
    nameJa: '殿ヶ谷戸庭園',
    nameEn: 'Tonogayato Garden',
    storyJa:
      '芝生から湧き水の池へと下っていく、三菱・岩崎家の別邸跡です。再開発に反対する住民の運動が実り、1974年に東京都が買い取りました。',
    storyEn:
      'The lawn falls away to a spring-fed pond at this old villa of Mitsubishi’s Iwasaki family. Tokyo bought it in 1974, after residents campaigned against redevelopment.',
  },
  komagome: {
    kind: 'garden',
    nameJa: '六義園',
    nameEn: 'Rikugien Garden',
    storyJa:
      '和歌をテーマに1702年に完成し、のちに三菱の創業者が買い取った庭です。かつては88の見どころに、目印の石柱が立っていました。',
    storyEn:
      'Waka poetry inspired this garden of 1702, where stone posts once marked 88 scenic spots. It later belonged to the founder of Mitsubishi.',
  },
  konandai: {
    kind: 'park',
    nameJa: '港南台中央公園',
    nameEn: 'Konandai Central Park',
    storyJa:
      '木々の茂る公園の下を、根岸線のトンネルが貫いています。遊び場のすぐ横から、電車がひょっこり顔を出します。',
    storyEn:
      'There is a railway hiding in this wooded park. Negishi Line trains run through it in a tunnel and burst out next to the playground.',
  },
  korakuen: {
    kind: 'garden',
    nameJa: '小石川後楽園',
    nameEn: 'Koishikawa Korakuen Garden',
    storyJa:
      '国を治める者は、民より先に憂い、民より後に楽しむべし。「後楽園」の名は、この中国の教えからとられました。',
    storyEn:
      'A ruler should worry before his people and enjoy himself only after them, says a Chinese maxim. It gave Korakuen its name, the “garden of later pleasure”.',
  },
  'kotake-mukaihara': {
    kind: 'shrine',
    nameJa: '江古田の富士塚（江古田浅間神社）',
    nameEn: 'Ekoda Fuji Mound (Ekoda Sengen Shrine)',
    storyJa:
      '社殿の裏にある高さ約8メートルの富士塚は、本物の富士山の溶岩で築かれたといわれます。登れるのは特別な日だけです。',
    storyEn:
      'A little Mount Fuji, about eight metres tall, rises behind the shrine and is reputedly made with lava from the real one. It opens to climbers only on special days.',
  },
  kudanshita: {
    kind: 'monument',
    nameJa: '九段の高燈籠（常燈明台）',
    nameEn: 'Kudan Lantern Tower',
    storyJa:
      '1871年に、神社の灯籠として建てられたものです。坂の上にともる明かりは、品川沖を行く船の灯台代わりにもなりました。',
    storyEn:
      'Ships off Shinagawa once used this hilltop tower as a lighthouse. It was put up in 1871 as a lantern for a shrine.',
  },
  kunitachi: {
    kind: 'building',
    nameJa: '旧国立駅舎',
    nameEn: 'Former Kunitachi Station Building',
    storyJa:
      '1926年築の赤い屋根の駅舎は、高架化のため2006年に解体され、保管されていました。もとの骨組みの約7割を使い、2020年によみがえりました。',
    storyEn:
      'Taken down in 2006 so the tracks could be raised, the red-roofed station of 1926 waited in storage. It came back in 2020 with about 70% of its old frame.',
  },
  kyobashi: {
    kind: 'monument',
    nameJa: '京橋の親柱',
    nameEn: 'Kyobashi Bridge Pillars',
    storyJa:
      '川が埋め立てられて橋はなくなりましたが、親柱は健在です。1875年の江戸風のものと、1922年のものが残っています。',
    storyEn:
      'The river was filled in and the bridge taken away, yet its end posts are still here. Those in the Edo style date from 1875, and another from 1922.',
  },
} as const;
