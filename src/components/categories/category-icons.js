import Apple from 'lucide-react-native/icons/apple';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Award from 'lucide-react-native/icons/award';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Banknote from 'lucide-react-native/icons/banknote';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Car from 'lucide-react-native/icons/car';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Coffee from 'lucide-react-native/icons/coffee';
import Coins from 'lucide-react-native/icons/coins';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Drill from 'lucide-react-native/icons/drill';
import Droplets from 'lucide-react-native/icons/droplets';
import Fuel from 'lucide-react-native/icons/fuel';
import Globe from 'lucide-react-native/icons/globe';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Laptop from 'lucide-react-native/icons/laptop';
import Luggage from 'lucide-react-native/icons/luggage';
import Mail from 'lucide-react-native/icons/mail';
import Package from 'lucide-react-native/icons/package';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Percent from 'lucide-react-native/icons/percent';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plane from 'lucide-react-native/icons/plane';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Ship from 'lucide-react-native/icons/ship';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Stamp from 'lucide-react-native/icons/stamp';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Truck from 'lucide-react-native/icons/truck';
import Umbrella from 'lucide-react-native/icons/umbrella';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import Wheat from 'lucide-react-native/icons/wheat';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

export const ICON_BY_CATEGORY_ID = {
  salesTaxable: ArrowDownLeft,
  rideshareFares: CarTaxiFront,
  preparedFoodSales: Coffee,
  basicFoodSales: Apple,
  healthEducationSales: Stethoscope,
  exportGoods: Ship,
  exportServices: Globe,
  livestockGrainSales: Wheat,
  assetSales: Tag,
  interestIncome: Percent,
  residentialRentIncome: House,
  commercialRentIncome: Building,
  grantsForSupply: Award,
  staffTips: HandCoins,
  loanProceeds: Banknote,
  dividendIncome: TrendingUp,
  tradingStock: Package,
  groceries: ShoppingCart,
  equipment: Drill,
  carPurchase: Car,
  commercialVehiclePurchase: Truck,
  fuel: Fuel,
  vehicleRepairs: Wrench,
  vehicleRegistration: IdCard,
  tollsParking: SquareParking,
  equipmentLease: KeyRound,
  generalInsurance: Umbrella,
  workersCompensation: HardHat,
  commercialRent: Store,
  electricityGas: Zap,
  phoneInternet: Smartphone,
  waterCouncilRates: Droplets,
  governmentFees: ScrollText,
  bankFeesInterest: Coins,
  merchantFees: CreditCard,
  platformFees: BadgePercent,
  softwareAdvertising: Laptop,
  professionalFees: Briefcase,
  postageFreight: Mail,
  domesticTravel: Luggage,
  internationalTravel: Plane,
  unregisteredSupplier: User,
  noAbnSupplier: UserX,
  entertainment: Utensils,
  residentialRentalCosts: PaintRoller,
  donationsFines: HandHeart,
  stampDuty: Stamp,
  wages: Users,
  superannuation: PiggyBank,
  ownerDrawings: Wallet,
  loanRepayments: CalendarClock,
  accountTransfers: ArrowLeftRight,
  atoPayments: Landmark,
};
