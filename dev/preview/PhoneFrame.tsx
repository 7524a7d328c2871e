/** Loads the preview again in a phone-sized iframe, so that window dimensions and modals fit a phone. */
export default function PhoneFrame() {
  return (
    <div className="desktop">
      <iframe
        className="phone"
        title="Hitokoma"
        src={window.location.href}
        allow="autoplay; clipboard-write"
        onLoad={(event) => event.currentTarget.focus()}
      />
    </div>
  );
}
