/** A speaker control that is filled with one colour. */
export function createSolidVariant(fill, content, ring = content) {
  return { fill, highlightFill: fill, border: fill, content, ring };
}

/** The colours of each kind of speaker control, at rest and while it flashes. */
export function createTargetVariants(colors) {
  const tile = {
    fill: colors.surface,
    highlightFill: colors.primaryContainer,
    border: colors.tileOutline,
    content: colors.onSurface,
    ring: colors.primary,
    shadow: `0 2px 6px ${colors.shadow}`,
  };
  const accent = {
    ...tile,
    fill: colors.primaryContainer,
    content: colors.primary,
  };

  return {
    tile,
    accent,
    flat: {
      ...tile,
      border: colors.surface,
      ring: colors.primaryContainer,
      shadow: undefined,
    },
    warning: { ...tile, fill: colors.warningContainer, border: colors.warning },
    pager: { ...tile, content: colors.primary },
    neutral: { ...tile, fill: colors.surfaceVariant },
    primary: createSolidVariant(
      colors.primary,
      colors.onPrimary,
      colors.onSurface,
    ),
    yes: createSolidVariant(colors.yes, colors.onAnswer, colors.help),
    no: createSolidVariant(colors.no, colors.onAnswer, colors.help),
    help: createSolidVariant(colors.help, colors.onHelp, colors.onSurface),
  };
}
