// Package mail sends branded emails, with an HTML and a text part, over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// smtpTimeout is shorter than the app's request timeout, because sign-in waits for delivery.
const smtpTimeout = 10 * time.Second

// ErrRecipientRejected means that the address is undeliverable, so a retry cannot succeed.
var ErrRecipientRejected = errors.New("SMTP server rejected the recipient")

// Config says how to reach the SMTP server.
type Config struct {
	Host string `env:"SMTP_HOST,notEmpty"`
	Port int    `env:"SMTP_PORT" envDefault:"587"`
	// TLSMode is "starttls", "implicit" or "none".
	TLSMode  string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

var tlsOptionsByMode = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"implicit": gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// Client sends emails. It is safe for concurrent use.
type Client struct {
	smtp *gomail.Client
	from *netmail.Address
}

// NewClient validates config without connecting.
func NewClient(config Config) (*Client, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM %q is not an email address: %w", config.From, err)
	}
	tlsOption, ok := tlsOptionsByMode[config.TLSMode]
	if !ok {
		return nil, fmt.Errorf("SMTP_TLS %q must be starttls, implicit or none", config.TLSMode)
	}
	options := []gomail.Option{tlsOption, gomail.WithTimeout(smtpTimeout), gomail.WithPort(config.Port)}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password),
		)
	}
	smtp, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_HOST %q, SMTP_PORT %d: %w", config.Host, config.Port, err)
	}
	return &Client{smtp: smtp, from: from}, nil
}

// Send delivers message over a new connection. Its errors never contain the recipient's address.
func (c *Client) Send(ctx context.Context, message Message) error {
	email, err := c.renderEmail(message)
	if err != nil {
		return err
	}
	err = c.smtp.DialAndSendWithContext(ctx, email)
	if err == nil || email.IsDelivered() {
		return nil
	}
	sendErr, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return fmt.Errorf("send email: %w", err)
	}
	if isRecipientRejection(sendErr) {
		return ErrRecipientRejected
	}
	return fmt.Errorf("send email: %s: SMTP reply code %d", sendErr.Reason, sendErr.ErrorCode())
}

// isRecipientRejection excludes policy failures (5.7.x, such as "relay access denied"),
// which mean that the deployment is misconfigured and must not discard the email.
func isRecipientRejection(err *gomail.SendError) bool {
	return err.Reason == gomail.ErrSMTPRcptTo && err.ErrorCode() >= 500 &&
		!strings.HasPrefix(err.EnhancedStatusCode(), "5.7.")
}

func (c *Client) renderEmail(message Message) (*gomail.Msg, error) {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	email.FromMailAddress(c.from)
	email.ToMailAddress(&netmail.Address{Address: message.To})
	email.Subject(strings.Join(strings.Fields(message.Subject), " "))
	if err := email.SetBodyTextTemplate(textLayout, message); err != nil {
		return nil, fmt.Errorf("render text part: %w", err)
	}
	if err := email.AddAlternativeHTMLTemplate(htmlLayout, message); err != nil {
		return nil, fmt.Errorf("render HTML part: %w", err)
	}
	return email, nil
}
