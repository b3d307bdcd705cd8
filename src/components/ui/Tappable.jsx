import { Pressable, StyleSheet } from "react-native";

import { DIMMED } from "@/constants/metrics";
import { feelTap } from "@/src/components/ui/haptics";
import { noteTap, shieldTap } from "@/src/components/ui/TapShield";

/**
 * The base of all that can be pressed: its role and state, and a look and a tick when it is.
 * A double tap counts once, unless it is `repeatable`.
 */
export default function Tappable({
  role = "button",
  label,
  checked,
  // Android enables a view again only when told false.
  disabled = false,
  repeatable = role === "checkbox",
  onPress,
  style,
  ...rest
}) {
  const press = (event) => {
    noteTap(event);
    if (!repeatable) shieldTap();
    onPress();
    feelTap();
  };
  // Pressable takes the space bar for buttons only.
  const pressOnSpace = (event) => {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    press();
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={press}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [
        style,
        disabled && styles.dimmed,
        pressed && styles.pressed,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: DIMMED },
  pressed: { opacity: 0.65 },
});
