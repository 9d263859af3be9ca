package auth

// SignInOptions tells the app which ways to sign in this server offers.
type SignInOptions struct {
	IsPhoneEnabled bool `json:"isPhoneEnabled"`
}

// RequestCodeRequest asks for a sign-in code.
type RequestCodeRequest struct {
	Contact
	Role string `json:"role,omitempty" enum:"driver,employer" doc:"Role of a new account. An existing account keeps its own."`
}

// RequestCodeResponse confirms that a code was sent.
type RequestCodeResponse struct {
	RetryAfterSeconds int `json:"retryAfterSeconds"`
}

// VerifyCodeRequest exchanges a code for a session.
type VerifyCodeRequest struct {
	Contact
	Code       string `json:"code" maxLength:"64"`
	Role       string `json:"role,omitempty" enum:"driver,employer" doc:"Role of a new account. It overrides the role in the code request."`
	DeviceName string `json:"deviceName,omitempty" maxGraphemes:"100" doc:"Shown in the list of signed-in devices"`
}

// SignInResponse holds a new session.
type SignInResponse struct {
	Token string      `json:"token"`
	User  CurrentUser `json:"user"`
}
