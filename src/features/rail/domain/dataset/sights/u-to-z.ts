export const SIGHTS_U_TO_Z = {
  ueno: {
    kind: 'monument',
    nameJa: '上野大仏',
    nameEn: 'Ueno Great Buddha',
    storyJa:
      '関東大震災で頭が落ち、胴体は戦時中に供出されて、今はお顔だけ。「これ以上落ちない」と、受験生が合格祈願に訪れます。',
    storyEn:
      'This Buddha lost its head in the 1923 earthquake and its body to the war effort. The face that remains can fall no further, so students pray to it before exams.',
  },
  'ueno-hirokoji': {
    kind: 'street',
    nameJa: '上野広小路',
    nameEn: 'Ueno Hirokoji Avenue',
    storyJa:
      '将軍の寛永寺への通り道でしたが、明暦の大火のあと、火よけのために広げられました。そこへ次第に、屋台や見世物小屋が立ち並んでいきました。',
    storyEn:
      'After the great fire of 1657, the shoguns’ road to Kan’ei-ji temple was widened here to stop flames spreading. Little by little, stalls and sideshows moved in.',
  },
  uguisudani: {
    kind: 'museum',
    nameJa: '子規庵',
    nameEn: 'Shiki-an',
    storyJa:
      '俳人・正岡子規の終のすみかを再建した家です。複製された机には、伸ばせなくなった左脚を入れるための切り込みがあります。',
    storyEn:
      'The haiku poet Masaoka Shiki’s last home was rebuilt here. He could no longer straighten his left leg, and the copy of his desk has a notch cut out for it.',
  },
  urawa: {
    kind: 'shrine',
    nameJa: '調神社',
    nameEn: 'Tsuki Shrine',
    storyJa:
      '社名の「つき」が月に通じるため、狛犬ではなくうさぎが守っています。入り口の鳥居は、貢ぎ物を運ぶ邪魔になるので取り払われたといわれます。',
    storyEn:
      'Tsuki sounds like the word for moon, so rabbits stand guard here in place of lion-dogs. The entrance has no torii: it reputedly got in the way of tribute deliveries.',
  },
  urayasu: {
    kind: 'building',
    nameJa: '旧大塚家住宅',
    nameEn: 'Former Otsuka Family House',
    storyJa:
      '漁師の一家が暮らした、かやぶきの家です。水害のときには人も家財も避難できるよう、屋根裏に工夫がしてあります。',
    storyEn:
      'A fishing family lived under this thatched roof. The attic was made with floods in mind, as a safe place for the household and its belongings.',
  },
  wakoshi: {
    kind: 'street',
    nameJa: 'ニホニウム通り',
    nameEn: 'Nihonium Street',
    storyJa:
      '駅前の水素から順に、元素のプレートが歩道に続きます。たどる先にあるのは、113番元素ニホニウムが発見された理化学研究所です。',
    storyEn:
      'Start with hydrogen at the station and follow the periodic table along the pavement. The plaques lead towards RIKEN, where element 113, nihonium, was discovered.',
  },
  warabi: {
    kind: 'park',
    nameJa: '蕨城址公園',
    nameEn: 'Warabi Castle Site Park',
    storyJa:
      '1946年、戦後の若者に希望を持ってもらおうと、蕨で式典が開かれました。園内の像は、今に続く成人式の発祥を記念しています。',
    storyEn:
      'In 1946, Warabi held a ceremony to give its young people hope after the war. A statue here marks the birth of Japan’s modern coming-of-age ceremony.',
  },
  waseda: {
    kind: 'slope',
    nameJa: '夏目坂',
    nameEn: 'Natsume-zaka Slope',
    storyJa:
      '夏目漱石の生まれた場所ですが、坂の名は漱石にちなんだものではありません。名主だった父が、自分の名字をつけたのです。',
    storyEn:
      'The novelist Natsume Soseki was born here, but the slope isn’t named after him. His father, the local headman, simply gave it the family name.',
  },
  yamate: {
    kind: 'street',
    nameJa: '大和町商店街',
    nameEn: 'Yamatocho Shopping Street',
    storyJa:
      'およそ600メートル、定規で引いたようにまっすぐな商店街です。それもそのはず、もとは幕末のイギリス軍の射撃場でした。',
    storyEn:
      'There is a reason this street runs dead straight for some 600 metres. In the last years of the shogunate, it was a rifle range for British troops.',
  },
  yokodai: {
    kind: 'museum',
    nameJa: 'はまぎん こども宇宙科学館',
    nameEn: 'Hamagin Space Science Center',
    storyJa:
      '巨大な宇宙船をイメージした科学館です。プラネタリウムの投影機は、7億個以上の星を映し出してギネス世界記録に認定されました。',
    storyEn:
      'The planetarium’s projector took a Guinness World Record with a sky of at least 700 million stars. The whole place is meant to feel like a giant spaceship.',
  },
  yokohama: {
    kind: 'temple',
    nameJa: '本覚寺',
    nameEn: 'Hongakuji Temple',
    storyJa:
      '開港のときアメリカの領事館になり、山門にはペンキが塗られました。その門は、震災も空襲もくぐり抜けています。',
    storyEn:
      'When the port opened, the Americans made this temple their consulate and gave its gate a coat of Western paint. The gate has outlasted earthquake and air raids.',
  },
  yono: {
    kind: 'street',
    nameJa: '旧中山道 六国見',
    nameEn: 'Old Nakasendo at Rokkokumi',
    storyJa:
      '中山道を行く旅人は、ここの茶屋でひと休みしながら、六つの国の山々を眺めました。それで、ついた呼び名が「六国見」です。',
    storyEn:
      'Travellers on the old Nakasendo highway could rest at a teahouse here and see the mountains of six provinces. The place became known as Six-Province View.',
  },
  yotsuya: {
    kind: 'building',
    nameJa: '迎賓館赤坂離宮',
    nameEn: 'Akasaka Palace (State Guest House)',
    storyJa:
      '見た目はヨーロッパのネオ・バロック宮殿そのもの。ところが正面の屋根には、鎧兜をまとった一対の武者がのっています。',
    storyEn:
      'It could pass for a neo-Baroque palace in Europe, until you look at the front roof. Two samurai figures sit up there in helmets and armour.',
  },
  'yotsuya-sanchome': {
    kind: 'shrine',
    nameJa: '四谷於岩稲荷田宮神社',
    nameEn: 'Oiwa Inari Tamiya Shrine',
    storyJa:
      '『四谷怪談』を演じる人たちが、無事を祈りに訪れます。神社によれば、本当のお岩さんは夫思いの妻で、毒を盛られたこともないそうです。',
    storyEn:
      'Actors in the ghost play Yotsuya Kaidan come to pray that nothing goes wrong. According to the shrine, the real Oiwa was a devoted wife and was never poisoned.',
  },
  yoyogi: {
    kind: 'shrine',
    nameJa: '平田神社',
    nameEn: 'Hirata Shrine',
    storyJa:
      '江戸の学者・平田篤胤をまつり、御朱印は「神代文字」。篤胤は漢字より古いと信じましたが、一般には後世の創作と考えられています。',
    storyEn:
      'The stamps here use a “script of the gods”. The enshrined Edo scholar, Hirata Atsutane, thought it older than kanji, though it is widely seen as a later invention.',
  },
  'yoyogi-koen': {
    kind: 'park',
    nameJa: '代々木公園',
    nameEn: 'Yoyogi Park',
    storyJa:
      '1910年、日本で初めて飛行機が飛んだ場所です。陸軍の練兵場から米軍の住宅地になり、1964年にはオリンピックの選手村になりました。',
    storyEn:
      'This was an army drill ground, then US military housing, then the 1964 Olympic village. Japan’s first aeroplane flight left the ground here in 1910.',
  },
  'yoyogi-uehara': {
    kind: 'building',
    nameJa: '東京ジャーミイ',
    nameEn: 'Tokyo Camii Mosque',
    storyJa:
      'ロシア革命を逃れたトルコ系の人々が開いたモスクです。建て替えの際は、水とセメントと鉄筋以外の資材をすべてトルコから運んだそうです。',
    storyEn:
      'Turkic people fleeing the Russian Revolution founded this mosque. When it was rebuilt, all but the water, cement and reinforcing steel reportedly came from Turkey.',
  },
  yurakucho: {
    kind: 'monument',
    nameJa: '南町奉行所跡',
    nameEn: 'South Magistrate’s Office Site',
    storyJa:
      '地下広場の木のベンチは、実は江戸時代の水道管。ベンチの間には、奉行所跡から出土した穴蔵が、壁ぎわに立ててあります。',
    storyEn:
      'Rest on a wooden bench in the underground plaza and you are sitting on Edo’s water pipes. Against the wall stands a cellar dug up from the magistrate’s office.',
  },
  yushima: {
    kind: 'shrine',
    nameJa: '湯島天満宮（湯島天神）',
    nameEn: 'Yushima Tenjin Shrine',
    storyJa:
      '境内の石柱は、江戸の迷子の掲示板でした。捜す人は右側に名前を、見つけた人は左側にその子の特徴を書いて貼りました。',
    storyEn:
      'Edo used a stone pillar here for news of lost children. Those searching pasted names on the right, and those who had found a child put descriptions on the left.',
  },
  zoshigaya: {
    kind: 'temple',
    nameJa: '雑司ヶ谷鬼子母神堂',
    nameEn: 'Zoshigaya Kishimojin-do Hall',
    storyJa:
      '鬼子母神は、子どもを食べる鬼から子どもの守り神になったと伝わります。そのため、ここの「鬼」の字には、角にあたる一画がありません。',
    storyEn:
      'Signs here leave the horn-like stroke off the character for “demon”. Legend says the goddess was a demon who ate children, until she became their protector.',
  },
} as const;
