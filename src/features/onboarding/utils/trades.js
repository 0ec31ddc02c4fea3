import Briefcase from 'lucide-react-native/icons/briefcase';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Hammer from 'lucide-react-native/icons/hammer';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Trees from 'lucide-react-native/icons/trees';
import Zap from 'lucide-react-native/icons/zap';

/** The keys are those of starterServiceTypes.json. */
const TRADES = {
  hvac: { label: 'HVAC', icon: Fan },
  plumbing: { label: 'Plumbing', icon: Droplets },
  electrical: { label: 'Electrical', icon: Zap },
  landscaping: { label: 'Landscaping', icon: Trees },
  cleaning: { label: 'Cleaning', icon: SprayCan },
  handyman: { label: 'Handyman', icon: Hammer },
  other: { label: 'Other', icon: Briefcase },
};

export const TRADE_KEYS = Object.keys(TRADES);

/** Returns `{ label, icon }`. A restored profile can name any trade. */
export function getTrade(tradeKey) {
  return TRADE_KEYS.includes(tradeKey) ? TRADES[tradeKey] : TRADES.other;
}
