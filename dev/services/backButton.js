/** Escape stands in for Android's back button. An open sheet takes it first, as on the phone. */
export const backButton = {
  addEventListener(_name, handler) {
    const listener = ({ key }) => {
      if (key === "Escape" && !document.querySelector("[aria-modal]"))
        handler();
    };
    window.addEventListener("keydown", listener, true);
    return {
      remove: () => window.removeEventListener("keydown", listener, true),
    };
  },
};
