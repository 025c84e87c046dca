components:
  schemas:
    PairingCode:
      description: As typed from the app of a device's maker. Case, spaces and hyphens are ignored.
      type: string
      maxLength: 40
      pattern: '[A-Za-z0-9]'
      x-message: Enter the pairing code.
    LinkRequest:
      type: object
      required: [pairingCode]
      properties:
        pairingCode: {$ref: '#/components/schemas/PairingCode'}
