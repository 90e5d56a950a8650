/* React Native's defaults. Being in a layer, they give way to every StyleSheet. */
@layer elements {
  .box,
  .text {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    border: 0 solid;
  }

  .box {
    position: relative;
    z-index: 0;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
  }

  /* Painted with its parent. A layer of its own pays only while nothing in it changes. */
  .collapsed {
    position: static;
    z-index: auto;
  }

  .text {
    font: inherit;
    font-family:
      -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial,
      sans-serif;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }

  .text .text {
    white-space: inherit;
  }

  .line,
  .lines {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
  }

  .line {
    white-space: nowrap;
  }

  .lines {
    display: -webkit-box;
    -webkit-box-orient: vertical;
  }

  .icon {
    flex-shrink: 0;
    width: 1em;
    height: 1em;
    font-weight: normal;
    line-height: 1;
    white-space: nowrap;
    user-select: none;
  }

  .down,
  .across {
    flex: 1 1 auto;
    overflow: hidden auto;
  }

  .across {
    flex-direction: row;
    overflow: auto hidden;
    scrollbar-width: none;
  }

  .across > .box {
    flex-direction: row;
  }

  /* Nothing is drawn outside one, and each clip costs a little in every frame. */
  svg {
    overflow: visible;
  }

  .glide {
    transition-property: transform;
  }

  @media (prefers-reduced-motion) {
    .glide {
      transition-property: none;
    }
  }

  .touchable {
    background: none;
    font: inherit;
    cursor: pointer;
    touch-action: manipulation;
    user-select: none;
  }

  .touchable:disabled {
    cursor: default;
    opacity: 0.4;
  }

  .touchable:enabled:active {
    opacity: 0.6;
  }
}
