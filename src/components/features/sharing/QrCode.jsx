import QRCode from "qrcode";
import Svg, { Path } from "react-native-svg";

import { PAPER } from "@/constants/palettes";

/** A QR code `size` wide, without its light margin. */
export default function QrCode({ text, size }) {
  const { size: side, data } = QRCode.create(text).modules;
  const squares = Array.from(data, (dark, index) =>
    dark ? `M${index % side} ${Math.floor(index / side)}h1v1h-1z` : "",
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
      <Path d={squares.join("")} fill={PAPER.ink} />
    </Svg>
  );
}
