import Router from 'lucide-react-native/icons/router';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {SessionErrorCode} from '../../domain/session';
import type {Glyph} from '../ui/Icon';

interface Failure {
  /** Fits on one line, beside a field or in a list row. */
  summary: string;
  glyph: Glyph;
  title: string;
  message: string;
}

export const FAILURES: Record<SessionErrorCode, Failure> = {
  dns: {
    summary: "Couldn't resolve host",
    glyph: SearchX,
    title: 'No address for this name',
    message:
      'Check the spelling. If it is right, ping 1.1.1.1 to see whether your connection works.',
  },
  gateway: {
    summary: "Couldn't find a router",
    glyph: Router,
    title: 'Join Wi-Fi to ping your router',
    message:
      'Your router is the gateway of your Wi-Fi or Ethernet network. Mobile data has none.',
  },
  socket: {
    summary: "Couldn't send pings",
    glyph: ShieldAlert,
    title: 'Pings are not permitted',
    message:
      "This device didn't let Pingtone send pings. A firewall, VPN or work profile may be blocking them.",
  },
};
