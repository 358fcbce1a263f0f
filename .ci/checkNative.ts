// What can be checked of android/ and ios/ without their SDKs.
import './native/linking';
import './native/permissions';
import './native/projects';
