const holder = document.getElementById("hand-over");
const { token, outsideApp } = holder.dataset;
delete holder.dataset.token;

if (window.ReactNativeWebView) {
  window.ReactNativeWebView.postMessage(JSON.stringify({ type: "signedIn", token }));
} else {
  holder.querySelector("p").textContent = outsideApp;
}
