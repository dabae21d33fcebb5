export type PaymentGateway = object
