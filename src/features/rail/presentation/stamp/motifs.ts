import AmphoraIcon from 'lucide-static/icons/amphora.svg';
import AnchorIcon from 'lucide-static/icons/anchor.svg';
import AnvilIcon from 'lucide-static/icons/anvil.svg';
import AtomIcon from 'lucide-static/icons/atom.svg';
import BabyIcon from 'lucide-static/icons/baby.svg';
import BaseballIcon from 'lucide-static/icons/baseball.svg';
import BeerIcon from 'lucide-static/icons/beer.svg';
import BellIcon from 'lucide-static/icons/bell.svg';
import BirdIcon from 'lucide-static/icons/bird.svg';
import BookOpenIcon from 'lucide-static/icons/book-open.svg';
import BowlChopsticksIcon from 'lucide-static/icons/bowl-chopsticks.svg';
import BridgeIcon from 'lucide-static/icons/bridge.svg';
import BriefcaseBusinessIcon from 'lucide-static/icons/briefcase-business.svg';
import Building2Icon from 'lucide-static/icons/building-2.svg';
import CastleIcon from 'lucide-static/icons/castle.svg';
import CatIcon from 'lucide-static/icons/cat.svg';
import ChartCandlestickIcon from 'lucide-static/icons/chart-candlestick.svg';
import ChessKnightIcon from 'lucide-static/icons/chess-knight.svg';
import ClockIcon from 'lucide-static/icons/clock.svg';
import CloudLightningIcon from 'lucide-static/icons/cloud-lightning.svg';
import CoffeeIcon from 'lucide-static/icons/coffee.svg';
import CookingPotIcon from 'lucide-static/icons/cooking-pot.svg';
import CpuIcon from 'lucide-static/icons/cpu.svg';
import CrownIcon from 'lucide-static/icons/crown.svg';
import DogIcon from 'lucide-static/icons/dog.svg';
import DramaIcon from 'lucide-static/icons/drama.svg';
import DrumIcon from 'lucide-static/icons/drum.svg';
import DuckIcon from 'lucide-static/icons/duck.svg';
import FactoryIcon from 'lucide-static/icons/factory.svg';
import FeatherIcon from 'lucide-static/icons/feather.svg';
import FerrisWheelIcon from 'lucide-static/icons/ferris-wheel.svg';
import FireExtinguisherIcon from 'lucide-static/icons/fire-extinguisher.svg';
import FishIcon from 'lucide-static/icons/fish.svg';
import FlowerIcon from 'lucide-static/icons/flower.svg';
import FootballIcon from 'lucide-static/icons/football.svg';
import Gamepad2Icon from 'lucide-static/icons/gamepad-2.svg';
import GemIcon from 'lucide-static/icons/gem.svg';
import GlobeIcon from 'lucide-static/icons/globe.svg';
import GraduationCapIcon from 'lucide-static/icons/graduation-cap.svg';
import GuitarIcon from 'lucide-static/icons/guitar.svg';
import HandsFoldedIcon from 'lucide-static/icons/hands-folded.svg';
import LandmarkIcon from 'lucide-static/icons/landmark.svg';
import LeafIcon from 'lucide-static/icons/leaf.svg';
import MoonStarIcon from 'lucide-static/icons/moon-star.svg';
import MosqueIcon from 'lucide-static/icons/mosque.svg';
import MountainIcon from 'lucide-static/icons/mountain.svg';
import MountainSnowIcon from 'lucide-static/icons/mountain-snow.svg';
import MusicIcon from 'lucide-static/icons/music.svg';
import OrigamiIcon from 'lucide-static/icons/origami.svg';
import PaletteIcon from 'lucide-static/icons/palette.svg';
import PandaIcon from 'lucide-static/icons/panda.svg';
import PawPrintIcon from 'lucide-static/icons/paw-print.svg';
import PlaneIcon from 'lucide-static/icons/plane.svg';
import RadioTowerIcon from 'lucide-static/icons/radio-tower.svg';
import RoseIcon from 'lucide-static/icons/rose.svg';
import SailboatIcon from 'lucide-static/icons/sailboat.svg';
import ScaleIcon from 'lucide-static/icons/scale.svg';
import ShellIcon from 'lucide-static/icons/shell.svg';
import ShipIcon from 'lucide-static/icons/ship.svg';
import ShirtIcon from 'lucide-static/icons/shirt.svg';
import ShoppingBagIcon from 'lucide-static/icons/shopping-bag.svg';
import SignpostIcon from 'lucide-static/icons/signpost.svg';
import SparklesIcon from 'lucide-static/icons/sparkles.svg';
import SpoolIcon from 'lucide-static/icons/spool.svg';
import StoreIcon from 'lucide-static/icons/store.svg';
import SunIcon from 'lucide-static/icons/sun.svg';
import SwordsIcon from 'lucide-static/icons/swords.svg';
import TelescopeIcon from 'lucide-static/icons/telescope.svg';
import TicketIcon from 'lucide-static/icons/ticket.svg';
import TrainFrontIcon from 'lucide-static/icons/train-front.svg';
import TrainHighSpeedIcon from 'lucide-static/icons/train-high-speed.svg';
import TrainTrackIcon from 'lucide-static/icons/train-track.svg';
import TramFrontIcon from 'lucide-static/icons/tram-front.svg';
import TreePineIcon from 'lucide-static/icons/tree-pine.svg';
import TreesIcon from 'lucide-static/icons/trees.svg';
import TvIcon from 'lucide-static/icons/tv.svg';
import WavesHorizontalIcon from 'lucide-static/icons/waves-horizontal.svg';
import type { FC } from 'react';
import type { SvgProps } from 'react-native-svg';

import type { StationId } from '../../domain/station';

export type Motif = FC<SvgProps>;

/** For stations that `STATION_MOTIFS` omits. */
export const RAILWAY_MOTIFS: readonly Motif[] = [
  TrainFrontIcon,
  TrainTrackIcon,
  TicketIcon,
  SignpostIcon,
];

/**
 * A landmark, trade or festival near each station, or the meaning of its name.
 * The motifs are model-labelled and were not checked against a source.
 */
export const STATION_MOTIFS: Readonly<Partial<Record<StationId, Motif>>> = {
  akabane: StoreIcon,
  'akabane-iwabuchi': WavesHorizontalIcon,
  akasaka: TvIcon,
  'akasaka-mitsuke': CastleIcon,
  akihabara: CpuIcon,
  'aoyama-itchome': LeafIcon,
  asagaya: SparklesIcon,
  asakusa: CloudLightningIcon,
  'azabu-juban': StoreIcon,
  'chikatetsu-akatsuka': CastleIcon,
  ebisu: BeerIcon,
  edogawabashi: BridgeIcon,
  gaiemmae: BaseballIcon,
  ginza: ClockIcon,
  'ginza-itchome': GemIcon,
  gokokuji: HandsFoldedIcon,
  gotanda: BriefcaseBusinessIcon,
  gyotoku: SailboatIcon,
  hachioji: SpoolIcon,
  hamamatsucho: PlaneIcon,
  hanzomon: CastleIcon,
  harajuku: ShirtIcon,
  hatchobori: SailboatIcon,
  hibiya: TreesIcon,
  'higashi-ginza': DramaIcon,
  'higashi-ikebukuro': SunIcon,
  'higashi-jujo': StoreIcon,
  'higashi-kanagawa': AnchorIcon,
  'higashi-koenji': DrumIcon,
  hino: SwordsIcon,
  'hiro-o': GlobeIcon,
  'hon-komagome': HandsFoldedIcon,
  'hongo-sanchome': GraduationCapIcon,
  ichigaya: FishIcon,
  iidabashi: BridgeIcon,
  ikebukuro: ShoppingBagIcon,
  inaricho: HandsFoldedIcon,
  iriya: FlowerIcon,
  ishikawacho: BowlChopsticksIcon,
  isogo: FactoryIcon,
  jimbocho: BookOpenIcon,
  kagurazaka: MusicIcon,
  kamata: CookingPotIcon,
  'kami-nakazato': RoseIcon,
  kamiyacho: RadioTowerIcon,
  kanamecho: PaletteIcon,
  kanda: BookOpenIcon,
  kannai: BaseballIcon,
  kasai: FerrisWheelIcon,
  kasumigaseki: ScaleIcon,
  kawaguchi: AnvilIcon,
  kawasaki: FactoryIcon,
  kayabacho: ChartCandlestickIcon,
  kiba: TreePineIcon,
  kichijoji: DuckIcon,
  kinshicho: MusicIcon,
  'kita-sando': CoffeeIcon,
  'kita-senju': StoreIcon,
  'kita-urawa': PaletteIcon,
  'kiyosumi-shirakawa': CoffeeIcon,
  kodemmacho: BellIcon,
  koenji: DrumIcon,
  'kokkai-gijidomae': LandmarkIcon,
  kokubunji: HandsFoldedIcon,
  komagome: FlowerIcon,
  korakuen: FerrisWheelIcon,
  'kotake-mukaihara': MusicIcon,
  kudanshita: FlowerIcon,
  kunitachi: GraduationCapIcon,
  kyobashi: BridgeIcon,
  machiya: TramFrontIcon,
  meguro: FishIcon,
  'meiji-jingumae': TreesIcon,
  mejiro: BirdIcon,
  'minami-asagaya': SparklesIcon,
  'minami-senju': FeatherIcon,
  minowa: TramFrontIcon,
  mitaka: BirdIcon,
  mitsukoshimae: ShoppingBagIcon,
  'monzen-nakacho': BowlChopsticksIcon,
  'musashi-koganei': FlowerIcon,
  myoden: HandsFoldedIcon,
  myogadani: GraduationCapIcon,
  nagatacho: LandmarkIcon,
  'naka-meguro': FlowerIcon,
  'naka-okachimachi': GemIcon,
  nakano: Gamepad2Icon,
  'nakano-fujimicho': MountainSnowIcon,
  'nakano-shimbashi': BridgeIcon,
  negishi: ChessKnightIcon,
  nezu: FlowerIcon,
  nihombashi: BridgeIcon,
  nijubashimae: BridgeIcon,
  ningyocho: DramaIcon,
  nippori: SpoolIcon,
  'nishi-hachioji': LeafIcon,
  'nishi-kasai': CookingPotIcon,
  'nishi-nippori': MountainIcon,
  'nishi-ogikubo': ClockIcon,
  'nishi-shinjuku': Building2Icon,
  'nishi-waseda': GraduationCapIcon,
  nishigahara: RoseIcon,
  nogizaka: PaletteIcon,
  ochanomizu: BellIcon,
  ogikubo: BowlChopsticksIcon,
  oji: CrownIcon,
  okachimachi: GemIcon,
  omiya: TrainHighSpeedIcon,
  omori: AmphoraIcon,
  'omote-sando': ShoppingBagIcon,
  osaki: Building2Icon,
  oshiage: RadioTowerIcon,
  otemachi: BriefcaseBusinessIcon,
  otsuka: TramFrontIcon,
  roppongi: PaletteIcon,
  'roppongi-itchome': Building2Icon,
  'saitama-shintoshin': Building2Icon,
  sakuradamon: CastleIcon,
  sakuragicho: FerrisWheelIcon,
  sendagi: CatIcon,
  senkawa: WavesHorizontalIcon,
  shibuya: DogIcon,
  shimbashi: TrainFrontIcon,
  shimo: WavesHorizontalIcon,
  'shin-kiba': TreePineIcon,
  'shin-koenji': DrumIcon,
  'shin-koyasu': AnchorIcon,
  'shin-ochanomizu': GuitarIcon,
  'shin-okubo': CookingPotIcon,
  'shin-sugita': SailboatIcon,
  shinagawa: TrainHighSpeedIcon,
  shinjuku: Building2Icon,
  'shinjuku-gyoemmae': TreesIcon,
  'shinjuku-sanchome': DramaIcon,
  shirokanedai: TreesIcon,
  suehirocho: Gamepad2Icon,
  sugamo: StoreIcon,
  suitengumae: BabyIcon,
  tabata: FeatherIcon,
  tachikawa: PlaneIcon,
  takadanobaba: ChessKnightIcon,
  'takanawa-gateway': OrigamiIcon,
  takao: MountainIcon,
  takebashi: CastleIcon,
  tamachi: BriefcaseBusinessIcon,
  tatsumi: WavesHorizontalIcon,
  tawaramachi: CookingPotIcon,
  todaimae: GraduationCapIcon,
  tokyo: LandmarkIcon,
  toranomon: PawPrintIcon,
  'toranomon-hills': Building2Icon,
  toyocho: SunIcon,
  toyosu: FishIcon,
  tsukiji: FishIcon,
  tsukishima: MoonStarIcon,
  tsurumi: BirdIcon,
  ueno: PandaIcon,
  'ueno-hirokoji': ShoppingBagIcon,
  uguisudani: BirdIcon,
  urawa: FootballIcon,
  urayasu: ShellIcon,
  wakoshi: AtomIcon,
  warabi: LeafIcon,
  waseda: GraduationCapIcon,
  yamate: RoseIcon,
  yokodai: TelescopeIcon,
  yokohama: ShipIcon,
  yono: RoseIcon,
  yotsuya: CrownIcon,
  'yotsuya-sanchome': FireExtinguisherIcon,
  'yoyogi-koen': TreesIcon,
  'yoyogi-uehara': MosqueIcon,
  yurakucho: DramaIcon,
  yushima: FlowerIcon,
  zoshigaya: BirdIcon,
};
