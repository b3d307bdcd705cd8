import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { FONTS, TEXT_SIZES } from "@/constants/metrics";
import Words from "@/src/components/ui/Words";
import useAnnouncement from "@/src/hooks/interaction/useAnnouncement";
import themedStyles from "@/src/hooks/theme/themedStyles";
import usePalette from "@/src/hooks/theme/usePalette";

/**
 * A labelled text input. `error` is a key of `invalid` in the locales, and replaces the
 * hint. It takes the focus, and so scrolls into view, on each new `focusOn`.
 */
export default function Field({
  label,
  hideLabel,
  hint,
  error,
  focusOn,
  style,
  ...input
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const message = error && t(`invalid.${error}`);
  useAnnouncement(message && `${label}: ${message}`);
  const box = useRef(null);

  useEffect(() => {
    if (focusOn) box.current.focus();
  }, [focusOn]);

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Words aria-hidden size="small" weight="strong" style={styles.beside}>
          {label}
        </Words>
      )}
      <TextInput
        ref={box}
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={message || hint}
        autoCorrect={false}
        autoComplete="off"
        disableFullscreenUI
        cursorColor={palette.accent}
        placeholderTextColor={palette.placeholder}
        style={[
          styles.input,
          input.multiline && styles.area,
          error && styles.invalid,
        ]}
        {...input}
      />
      {message ? (
        <Words role="alert" size="small" tone="bad" style={styles.beside}>
          {message}
        </Words>
      ) : (
        hint && (
          <Words
            size="small"
            weight="regular"
            tone="muted"
            style={styles.beside}
          >
            {hint}
          </Words>
        )
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: 5 },
  beside: { marginHorizontal: 10 },
  input: {
    minHeight: 50,
    paddingHorizontal: 18,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.glass,
    color: palette.ink,
    fontFamily: FONTS.medium,
    fontSize: TEXT_SIZES.body,
  },
  area: {
    height: 150,
    paddingVertical: 14,
    borderRadius: 18,
    textAlignVertical: "top",
  },
  invalid: { borderColor: palette.bad },
}));
