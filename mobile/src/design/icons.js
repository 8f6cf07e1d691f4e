// One import an icon: the package index would bundle all of them.
import ArrowLeftIcon from "lucide-react-native/icons/arrow-left";
import BanIcon from "lucide-react-native/icons/ban";
import BanknoteIcon from "lucide-react-native/icons/banknote";
import BellOffIcon from "lucide-react-native/icons/bell-off";
import BriefcaseIcon from "lucide-react-native/icons/briefcase";
import Building2Icon from "lucide-react-native/icons/building-2";
import CalendarClockIcon from "lucide-react-native/icons/calendar-clock";
import CameraIcon from "lucide-react-native/icons/camera";
import CarIcon from "lucide-react-native/icons/car";
import CheckIcon from "lucide-react-native/icons/check";
import CheckCheckIcon from "lucide-react-native/icons/check-check";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import ClockIcon from "lucide-react-native/icons/clock";
import CrossIcon from "lucide-react-native/icons/cross";
import FlagIcon from "lucide-react-native/icons/flag";
import FlameIcon from "lucide-react-native/icons/flame";
import FuelIcon from "lucide-react-native/icons/fuel";
import GraduationCapIcon from "lucide-react-native/icons/graduation-cap";
import HashIcon from "lucide-react-native/icons/hash";
import HeadsetIcon from "lucide-react-native/icons/headset";
import HospitalIcon from "lucide-react-native/icons/hospital";
import HourglassIcon from "lucide-react-native/icons/hourglass";
import HouseIcon from "lucide-react-native/icons/house";
import InboxIcon from "lucide-react-native/icons/inbox";
import InfoIcon from "lucide-react-native/icons/info";
import LandmarkIcon from "lucide-react-native/icons/landmark";
import LocateFixedIcon from "lucide-react-native/icons/locate-fixed";
import LocateOffIcon from "lucide-react-native/icons/locate-off";
import LockIcon from "lucide-react-native/icons/lock";
import LogOutIcon from "lucide-react-native/icons/log-out";
import MailIcon from "lucide-react-native/icons/mail";
import MapIcon from "lucide-react-native/icons/map";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import MessageCircleIcon from "lucide-react-native/icons/message-circle";
import MessageSquareTextIcon from "lucide-react-native/icons/message-square-text";
import MinusIcon from "lucide-react-native/icons/minus";
import NavigationIcon from "lucide-react-native/icons/navigation";
import PencilLineIcon from "lucide-react-native/icons/pencil-line";
import PhoneIcon from "lucide-react-native/icons/phone";
import PlusIcon from "lucide-react-native/icons/plus";
import PowerIcon from "lucide-react-native/icons/power";
import RadarIcon from "lucide-react-native/icons/radar";
import ReceiptTextIcon from "lucide-react-native/icons/receipt-text";
import RotateCcwIcon from "lucide-react-native/icons/rotate-ccw";
import RouteIcon from "lucide-react-native/icons/route";
import SearchIcon from "lucide-react-native/icons/search";
import SendHorizontalIcon from "lucide-react-native/icons/send-horizontal";
import Share2Icon from "lucide-react-native/icons/share-2";
import ShieldIcon from "lucide-react-native/icons/shield";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import SirenIcon from "lucide-react-native/icons/siren";
import StarIcon from "lucide-react-native/icons/star";
import StoreIcon from "lucide-react-native/icons/store";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import TruckIcon from "lucide-react-native/icons/truck";
import UserIcon from "lucide-react-native/icons/user";
import UserRoundCogIcon from "lucide-react-native/icons/user-round-cog";
import UtensilsIcon from "lucide-react-native/icons/utensils";
import WalletIcon from "lucide-react-native/icons/wallet";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import WrenchIcon from "lucide-react-native/icons/wrench";

export const ICONS = {
  "arrow-left": ArrowLeftIcon,
  ban: BanIcon,
  banknote: BanknoteIcon,
  "bell-off": BellOffIcon,
  briefcase: BriefcaseIcon,
  building: Building2Icon,
  "calendar-clock": CalendarClockIcon,
  camera: CameraIcon,
  car: CarIcon,
  check: CheckIcon,
  "check-check": CheckCheckIcon,
  "chevron-right": ChevronRightIcon,
  "circle-alert": CircleAlertIcon,
  "circle-check": CircleCheckIcon,
  clock: ClockIcon,
  cross: CrossIcon,
  flag: FlagIcon,
  flame: FlameIcon,
  fuel: FuelIcon,
  "graduation-cap": GraduationCapIcon,
  hash: HashIcon,
  headset: HeadsetIcon,
  hospital: HospitalIcon,
  hourglass: HourglassIcon,
  house: HouseIcon,
  inbox: InboxIcon,
  info: InfoIcon,
  landmark: LandmarkIcon,
  "locate-fixed": LocateFixedIcon,
  "locate-off": LocateOffIcon,
  lock: LockIcon,
  "log-out": LogOutIcon,
  mail: MailIcon,
  map: MapIcon,
  "map-pin": MapPinIcon,
  "message-circle": MessageCircleIcon,
  "message-square-text": MessageSquareTextIcon,
  minus: MinusIcon,
  navigation: NavigationIcon,
  "pencil-line": PencilLineIcon,
  phone: PhoneIcon,
  plus: PlusIcon,
  power: PowerIcon,
  radar: RadarIcon,
  "receipt-text": ReceiptTextIcon,
  "rotate-ccw": RotateCcwIcon,
  route: RouteIcon,
  search: SearchIcon,
  "send-horizontal": SendHorizontalIcon,
  share: Share2Icon,
  shield: ShieldIcon,
  "shield-check": ShieldCheckIcon,
  siren: SirenIcon,
  star: StarIcon,
  store: StoreIcon,
  trash: Trash2Icon,
  "triangle-alert": TriangleAlertIcon,
  truck: TruckIcon,
  user: UserIcon,
  "user-round-cog": UserRoundCogIcon,
  utensils: UtensilsIcon,
  wallet: WalletIcon,
  "wifi-off": WifiOffIcon,
  wrench: WrenchIcon
};

/** Icons that point along the reading direction and mirror in Arabic. */
export const DIRECTIONAL_ICONS = ["arrow-left", "chevron-right", "log-out", "send-horizontal"];
