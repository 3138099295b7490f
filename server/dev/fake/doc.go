// Package fake holds the clock, blob store, message senders and receipt verifier that the dev
// server and the tests hand to the product in place of the real ones.
package fake
