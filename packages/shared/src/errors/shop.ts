export const shopErrors = {
  INVALID_SIGNATURE: { status: 400, message: 'The callback signature is missing or invalid.' },
  OUT_OF_STOCK: { status: 409, message: 'There is not enough stock of an item.' },
  PRICE_CHANGED: { status: 409, message: 'The current total differs from expectedTotalSen.' },
  TOO_MANY_PENDING_ORDERS: { status: 409, message: 'Pay or cancel a pending order first.' },
  PAYMENT_UNAVAILABLE: { status: 503, message: 'The payment gateway did not respond.' },
} as const
