export default {
    guides: {
        system: 'Your phone',
        onlyPending: 'Whatever arrives this way waits in Review. Nothing counts until you confirm it.',
        topics: {
            share: {
                title: 'Share slips in',
                detail: 'From LINE, a banking app or your photos',
                ios: {
                    steps: [
                        'Open the slip, or select several in Photos.',
                        'Tap Share.',
                        'Choose Slipjai. If it is not in the row of apps, tap More and add it to your favourites.',
                        'Slipjai opens and reads each slip. Swipe its card right to confirm.',
                    ],
                    note: 'A friend’s repayment slip settles their share of a split bill. A slip shared twice counts once.',
                },
                android: {
                    steps: [
                        'Open the slip, or select several in your gallery.',
                        'Tap Share.',
                        'Choose Slipjai. Touch and hold it to pin it to the top of the list.',
                        'Slipjai opens and reads each slip. Swipe its card right to confirm.',
                    ],
                    note: 'You can share the text of a bank message in the same way. A slip shared twice counts once.',
                },
            },
            automation: {
                title: 'Scan after you pay',
                detail: 'Whenever you close a banking app',
                ios: {
                    steps: [
                        'In your banking app, turn on saving slips automatically.',
                        'Open Shortcuts, go to Automation and tap +.',
                        'Choose App, select your banking apps and tick only Is Closed.',
                        'Choose Run Immediately, then Next.',
                        'Start a blank automation, search for Slipjai and add “Scan for new slips”.',
                    ],
                    note: 'Slipjai opens to read the new slip, so it needs access to all photos. With the lock on, it waits for you to unlock.',
                },
                android: {
                    steps: [
                        'In your banking app, turn on saving slips automatically.',
                        'Install an automation app such as MacroDroid or Tasker, and start a new macro.',
                        'As the trigger, choose Application Closed and select your banking apps.',
                        'As the action, choose Open Website and enter this link:\nslipjai://scan',
                        'Save the macro, and allow the automation app to display over other apps.',
                    ],
                    note: 'This is optional: Slipjai also looks for new slips each time you open it.',
                },
            },
            sms: {
                title: 'Record bank SMS',
                detail: 'For salary, cards and anything without a slip',
                ios: {
                    steps: [
                        'Open Shortcuts, go to Automation and tap +.',
                        'Choose Message. Under Message Contains, enter a word that is in every alert from your bank, such as “Balance”, “THB”, “เหลือ” or “ใช้ได้”.',
                        'Choose Run Immediately, then Next.',
                        'Start a blank automation, search for Slipjai and add “Record bank SMS”.',
                        'Set its Message field to Shortcut Input.',
                        'Repeat with another word for each bank or card that words its alerts differently.',
                    ],
                    note: 'It runs in the background, from iOS 17. OTPs are never stored. An SMS and its slip become one payment.',
                },
                android: {
                    steps: [
                        'Install an automation app such as MacroDroid or Tasker, and start a new macro.',
                        'As the trigger, choose SMS Received and select your banks as senders.',
                        'As the action, choose Open Website and enter this link:\nslipjai://sms?text=',
                        'Straight after the = sign, insert the message: {sms_message} in MacroDroid, or %SMSRB in Tasker.',
                        'Save the macro, and allow the automation app to display over other apps.',
                    ],
                    note: 'Slipjai opens to receive each alert; it cannot read your messages itself. OTPs are never stored. An SMS and its slip become one payment.',
                },
            },
            widgets: {
                title: 'Add a widget',
                detail: 'See what is left without opening the app',
                ios: {
                    steps: [
                        'Home Screen: touch and hold it, tap Edit, then Add Widget, and choose Slipjai.',
                        'Lock Screen: touch and hold it, tap Customise, then the widget area, and choose Slipjai.',
                        'Control Centre, from iOS 18: tap +, then Add a Control, and choose Slipjai to add payments in one tap.',
                    ],
                    note: 'Widgets need iOS 17. Medium and large come with Premium. They show ••• while amounts are hidden or the lock is on.',
                },
                android: {
                    steps: [
                        'Touch and hold an empty part of the home screen.',
                        'Tap Widgets and find Slipjai.',
                        'Drag the size you want onto the screen.',
                    ],
                    note: 'Medium and large come with Premium. Widgets show ••• while amounts are hidden or the lock is on.',
                },
            },
        },
    },
};
