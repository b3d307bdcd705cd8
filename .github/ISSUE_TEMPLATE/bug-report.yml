name: Bug report
description: Boardwand or a monitor did something that it should not
labels: [bug]
body:
  - type: textarea
    id: story
    attributes:
      label: What happened
      description: What you tapped, what the app and the monitor did, and what you expected.
    validations:
      required: true
  - type: input
    id: version
    attributes:
      label: Boardwand version
      description: At the foot of Settings.
    validations:
      required: true
  - type: input
    id: phone
    attributes:
      label: Phone or tablet, and its Android version
  - type: input
    id: monitor
    attributes:
      label: Monitor model, firmware and standby mode
      description: Monitor details shows all three.
  - type: dropdown
    id: network
    attributes:
      label: Network
      multiple: true
      options:
        - Same subnet as the monitor
        - Another subnet or VLAN
        - Wi-Fi without internet
        - A VPN is on
  - type: textarea
    id: log
    attributes:
      label: Command log
      description: Monitor details, Command log, Share log. Remove the MAC and serial number if they are confidential.
      render: text
