/** Checks the Android and iOS projects as far as that is possible without their SDKs. */
import './native/android';
import './native/apiUrlScript';
import './native/ios';
import './native/linking';
