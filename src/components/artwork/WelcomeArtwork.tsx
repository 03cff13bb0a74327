import ArtworkCanvas from './shapes/ArtworkCanvas';
import Envelope from './shapes/Envelope';
import Tray from './shapes/Tray';
import UrgentBadge from './shapes/UrgentBadge';

const WelcomeArtwork = () => (
  <ArtworkCanvas width={240} height={352}>
    <Envelope transform="translate(122 64) rotate(-10)" />
    <UrgentBadge transform="translate(160 30)" />
    <Tray intray="now" transform="translate(120 114)" />
    <Envelope transform="translate(120 206) rotate(-2)" />
    <Tray intray="daily" transform="translate(120 204)" />
    <Envelope transform="translate(86 298) rotate(-7)" />
    <Envelope transform="translate(155 297) rotate(8)" />
    <Tray intray="weekly" transform="translate(120 298)" />
  </ArtworkCanvas>
);

export default WelcomeArtwork;
