import ArtworkCanvas from './shapes/ArtworkCanvas';
import Envelope from './shapes/Envelope';
import Tray from './shapes/Tray';
import UrgentBadge from './shapes/UrgentBadge';

const PaywallArtwork = () => (
  <ArtworkCanvas width={210} height={146}>
    <Envelope transform="translate(106 57) rotate(-10) scale(0.9)" />
    <UrgentBadge transform="translate(140 26) scale(0.9)" />
    <Tray intray="now" transform="translate(105 98) scale(0.9)" />
  </ArtworkCanvas>
);

export default PaywallArtwork;
